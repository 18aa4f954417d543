import type { PickedFile } from '@/adapters/file-picker';
import type { CompanyDto, ProfileDto } from '@/api/generated/api.schemas';

export function createProfile(overrides: Partial<ProfileDto> = {}): ProfileDto {
  return {
    name: 'Ananya Rao',
    gradYear: 2026,
    gradYearOptions: [2025, 2026, 2027, 2028],
    degree: 'B.Tech Computer Science',
    college: 'Kaveri Institute of Technology',
    city: 'Bengaluru',
    skills: ['Java', 'SQL'],
    bio: '',
    searchable: false,
    resume: { fileName: 'resume.pdf', sizeBytes: 412 * 1024 },
    complete: true,
    completionPercent: 100,
    missingFields: [],
    ...overrides,
  };
}

export function createCompany(overrides: Partial<CompanyDto> = {}): CompanyDto {
  return {
    id: 'company-1',
    name: 'Paylekha',
    logoUrl: null,
    website: null,
    sizeBand: '11-50',
    verifiedDomain: null,
    replyStatistics: null,
    ...overrides,
  };
}

/** Returns adapters whose pickers give a file of `size` bytes, or reject with `error`. */
export function createPickerAdapters({ size = 1024, error }: { size?: number; error?: Error } = {}) {
  async function pickFile(): Promise<PickedFile> {
    if (error) throw error;
    return { name: 'cv.pdf', size, uri: 'file:///cv.pdf', part: new Blob(['content']) };
  }
  return { filePicker: { pickPdf: pickFile, pickImage: pickFile } };
}
