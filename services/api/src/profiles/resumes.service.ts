import { randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import { create as createContentDisposition } from 'content-disposition';
import { Disk } from 'flydrive';
import { DataSource } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import { CandidateProfile } from '../database/entities/index.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { StoredFilesService } from '../storage/stored-files.service.js';
import { BYTES_PER_MEGABYTE, type UploadedContent } from '../storage/uploads.js';
import { suggestProfileFields } from './autofill/suggest-profile-fields.js';
import type { UploadedResumeDto } from './dto/resume.dto.js';
import { PdfReader } from './pdf/pdf-reader.js';
import { ProfilesService } from './profiles.service.js';
import { normalizeResumeFileName } from './resume-file-name.js';

export const MAX_RESUME_BYTES = 5 * BYTES_PER_MEGABYTE;

@Injectable()
export class ResumesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly disk: Disk,
    private readonly pdfReader: PdfReader,
    private readonly profilesService: ProfilesService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly storedFilesService: StoredFilesService,
  ) {}

  async uploadResume(userId: string, file: UploadedContent): Promise<UploadedResumeDto> {
    await this.rateLimitsService.countRequest('uploadsPerUser', userId);
    const suggestions = suggestProfileFields(await this.pdfReader.readTextItems(file.buffer));
    const fileName = normalizeResumeFileName(file.originalname);
    const sizeBytes = file.buffer.length;
    const resumeKey = `resumes/${randomUUID()}.pdf`;

    await this.storedFilesService.replaceFile(resumeKey, file.buffer, async (manager) => {
      const profile = await this.profilesService.lockProfile(manager, userId);
      await this.profilesService.writeProfile(manager, {
        ...profile,
        resumeKey,
        resumeFileName: fileName,
        resumeSizeBytes: sizeBytes,
      });
      return profile.resumeKey;
    });
    return { fileName, sizeBytes, suggestions };
  }

  /** The caller checks that the requesting user may read this candidate's résumé. */
  async downloadResume(candidateId: string): Promise<StreamableFile> {
    const profile = await this.dataSource.manager.findOneBy(CandidateProfile, { userId: candidateId });
    if (!profile?.resumeKey || !profile.resumeFileName) throw new NotFoundError('Résumé of candidate', candidateId);
    return new StreamableFile(await this.disk.getBytes(profile.resumeKey), {
      type: 'application/pdf',
      disposition: createContentDisposition(profile.resumeFileName),
    });
  }
}
