import { InvertedIndex } from './inverted-index.js';
import { SparseMatrix, type SparseVector } from './sparse-matrix.js';

/**
 * One side of a match. The fit function reads the dot products of a candidate's and a job's vectors, so the same code
 * scores one candidate against all jobs and one job against all candidates.
 */
export interface Features<Attributes> {
  skillKeys: string[];
  cityKeys: string[];
  /** By role id: a candidate's strength in the role, or the role's share of a job. */
  roles: SparseVector;
  /** By skill key: a candidate's credit for the skill, or the skill's share of a job. */
  skillFit: SparseVector;
  /** By skill key: the most that a candidate's skill adds to a role's strength, or 1 for a job's skill. */
  skillStrengths: SparseVector;
  attributes: Attributes;
}

/** The precomputed features of many jobs or many candidates, by row. */
export class FeatureTable<Attributes> {
  readonly skills = new InvertedIndex();
  readonly cities = new InvertedIndex();
  readonly roles = new SparseMatrix();
  readonly skillFit = new SparseMatrix();
  readonly skillStrengths = new SparseMatrix();
  readonly attributes: Attributes[] = [];

  /** Replaces an existing row, or appends the row after the last one. */
  setRow(row: number, features: Features<Attributes>): void {
    this.skills.setKeys(row, features.skillKeys);
    this.cities.setKeys(row, features.cityKeys);
    this.roles.setRow(row, features.roles);
    this.skillFit.setRow(row, features.skillFit);
    this.skillStrengths.setRow(row, features.skillStrengths);
    this.attributes[row] = features.attributes;
  }
}
