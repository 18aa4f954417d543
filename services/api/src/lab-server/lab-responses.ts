import type { RunResult } from './runner/lab-runner.js';

export interface LabView {
  notice: string | null;
  lessonHtml: string;
  taskTitle: string;
  taskHtml: string;
  fileName: string;
  starter: string;
  checkNames: string[];
  hintsHtml: string[];
}

export interface RunResponse extends RunResult {
  /** Present when every check passed. The API requires it to mark the lab as done. */
  completion: string | null;
}
