import { CompaniesService } from '../../src/companies/companies.service.js';
import type { CreateJobDto } from '../../src/jobs/dto/job-input.dto.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { createDemoUser, type DemoContext, type DemoUser } from './demo-context.js';
import { DEMO_DATA, type DemoCompany } from './demo-data.js';
import { HOURS_PER_DAY } from './timeline.js';

const FREE_COMPANY_NAME = 'Nilgiri Stack';
/** The first jobs of these companies are old enough to give them reply statistics. */
const ESTABLISHED_COMPANY_NAMES = ['Paylekha', 'Tarangi Labs', 'Kesarloop'];

export interface DemoJob {
  id: string;
  roleName: string;
  companyName: string;
  domain: string;
  recruiter: DemoUser;
  postedHoursAgo: number;
}

function buildJobInput({ random }: DemoContext, company: DemoCompany, roleName: string): CreateJobDto {
  const { titles, type, salary, remote = false, skills, duties, openTo } = DEMO_DATA.roles[roleName];
  const companyIndex = DEMO_DATA.companies.filter(({ roles }) => roles.includes(roleName)).indexOf(company);
  const salaryStep = type === 'internship' ? 2_500 : 50_000;
  const salaryMin = salary + salaryStep * random.nextInteger(0, 1);
  const salaryRange = { salaryMin, salaryMax: salaryMin + salaryStep * random.nextInteger(1, 3) };
  return {
    title: titles[Math.max(0, companyIndex) % titles.length],
    type,
    remote,
    skills: companyIndex % 2 === 1 && skills.length > 3 ? skills.slice(0, -1) : skills,
    location: random.pickItem(company.cities),
    description: `${company.about} ${duties}\n\nOpen to ${openTo}. No experience needed.`,
    ...(random.nextBoolean(0.92) && salaryRange),
  };
}

/** Creates the companies and their jobs as drafts, and schedules each job's publication. */
export async function seedJobs(context: DemoContext): Promise<DemoJob[]> {
  const { app, random, timeline } = context;
  const jobsService = app.get(JobsService);
  const jobs: DemoJob[] = [];

  for (const company of DEMO_DATA.companies) {
    const { name, sizeBand } = company;
    const domain = `${name.toLowerCase().replaceAll(' ', '')}.example`;
    const plan = name === FREE_COMPANY_NAME ? 'free' : 'pro';
    const recruiter = await createDemoUser(context, { email: `hiring@${domain}`, role: 'recruiter', plan });
    await app.get(CompaniesService).saveCompany(recruiter.id, { name, sizeBand, website: `https://${domain}` });
    await jobsService.createJob(recruiter.id, buildJobInput(context, company, 'support'));

    for (const [index, roleName] of company.roles.entries()) {
      const { id } = await jobsService.createJob(recruiter.id, buildJobInput(context, company, roleName));
      const isOld = index < 2 && ESTABLISHED_COMPANY_NAMES.includes(name);
      const postedHoursAgo = isOld ? 29 * HOURS_PER_DAY : random.nextInteger(3, 20 * HOURS_PER_DAY);
      timeline.scheduleAction(postedHoursAgo, () => jobsService.changeState(recruiter, id, 'open'));
      jobs.push({ id, roleName, companyName: name, domain, recruiter, postedHoursAgo });
    }
  }
  return jobs;
}
