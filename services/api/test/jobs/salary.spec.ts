import { beforeAll, expect, it } from 'vitest';
import { createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';
import { JOB_INPUT } from './job-input.js';

const server = useTestServer();
let recruiter;

beforeAll(async () => {
  recruiter = await createRecruiter(server);
});

it.each([
  ['full-time', '3,50,000', 350_000],
  ['full-time', '350,000', 350_000],
  ['full-time', '350000', 350_000],
  ['full-time', 350_000, 350_000],
  ['full-time', '3.5 LPA', 350_000],
  ['full-time', '₹3.5 lakh', 350_000],
  ['full-time', '4.35L', 435_000],
  ['full-time', 'Rs. 3,50,000/- per annum', 350_000],
  ['full-time', '3.5 L.P.A.', 350_000],
  ['full-time', '1.2 cr', 12_000_000],
  ['full-time', '25k/month', 300_000],
  ['contract', '40,000 a year', 40_000],
  ['contract', 40_000, 40_000],
  ['full-time', ' ', null],
  ['internship', '15k', 15_000],
  ['internship', '₹15,000 p.m.', 15_000],
  ['internship', '1.8 LPA', 15_000],
  ['internship', '0', 0],
])('stores the %s salary %j as %j', async (type, salaryMin, expectedRupees) => {
  const { body } = await recruiter.client
    .post('/jobs')
    .send({ ...JOB_INPUT, type, salaryMin })
    .expect(201);

  expect(body.salaryMin).toBe(expectedRupees);
});

it.each([
  ['full-time', '4.5', 'Did you mean 4.5 LPA?'],
  ['full-time', 4.5, 'Did you mean 4.5 LPA?'],
  ['internship', '15', 'Did you mean 15k a month?'],
  ['full-time', '25,000', 'Is that a month or a year?'],
  ['full-time', '4-6 LPA', 'one amount in each box'],
  ['full-time', '4,5 LPA', 'Enter an amount like'],
  ['full-time', '$50000', 'Enter an amount like'],
  ['full-time', 'competitive', 'Enter an amount like'],
  ['full-time', -1, 'Enter an amount like'],
  ['full-time', '350000 LPA', 'at most ₹10,00,00,000 a year'],
  ['full-time', 1e30, 'at most'],
  ['full-time', [350_000], 'Enter an amount'],
])('refuses the %s salary %j with "%s"', async (type, salaryMin, expectedMessage) => {
  const { body } = await recruiter.client
    .post('/jobs')
    .send({ ...JOB_INPUT, type, salaryMin })
    .expect(400);

  expect(body.fieldErrors).toEqual({ salaryMin: expect.stringContaining(expectedMessage) });
});

it('refuses a minimum above the maximum', async () => {
  const { body } = await recruiter.client
    .post('/jobs')
    .send({ ...JOB_INPUT, salaryMin: '6 LPA', salaryMax: '4,50,000' })
    .expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['salaryMax']);
});

it('previews the amounts that a job would store', async () => {
  const { body } = await recruiter.client
    .get('/salary-preview')
    .query({ type: 'full-time', salaryMin: '4.5 LPA', salaryMax: '50k pm' })
    .expect(200);

  expect(body).toEqual({ salaryMin: 450_000, salaryMax: 600_000 });
});
