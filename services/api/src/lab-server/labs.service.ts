import { Injectable } from '@nestjs/common';
import MarkdownIt from 'markdown-it';
import { NotFoundError } from '../common/errors/api-error.js';
import { type Lab, loadAllLabs } from './content/training-content.js';
import type { LabView, RunResponse } from './lab-responses.js';
import { type LabClaims, LabTokens } from './lab-tokens.js';
import { RunQueue } from './run-queue.js';
import { hasPassed, LabRunner } from './runner/lab-runner.js';

// The default preset escapes raw HTML. Links and images would lead outside the lab.
const markdown = new MarkdownIt().disable(['link', 'image', 'autolink']);

@Injectable()
export class LabsService {
  private readonly labsByUrl = new Map(loadAllLabs().map((lab) => [lab.url, lab]));

  constructor(
    private readonly runner: LabRunner,
    private readonly runQueue: RunQueue,
    private readonly labTokens: LabTokens,
  ) {}

  getLabView(labUrl: string): LabView {
    const lab = this.getLab(labUrl);
    return {
      notice: this.runner.notice,
      lessonHtml: markdown.render(lab.lesson),
      taskTitle: lab.taskTitle,
      taskHtml: markdown.render(lab.task),
      fileName: lab.fileName,
      starter: lab.starter,
      checkNames: lab.checks.map((check) => check.name),
      hintsHtml: lab.hints.map((hint) => markdown.renderInline(hint)),
    };
  }

  async runCode(claims: LabClaims, code: string): Promise<RunResponse> {
    const lab = this.getLab(claims.labUrl);
    const result = await this.runQueue.enqueueRun(claims.candidateId, () => this.runner.run(lab, code));
    return { ...result, completion: hasPassed(result) ? await this.labTokens.signToken('completion', claims) : null };
  }

  private getLab(labUrl: string): Lab {
    const lab = this.labsByUrl.get(labUrl);
    if (!lab) throw new NotFoundError('Lab', labUrl);
    return lab;
  }
}
