export interface TestLogin {
  label: string;
  description: string;
  email: string;
}

export const TEST_LOGINS: TestLogin[] = [
  { label: 'Ananya Rao', description: 'Candidate, Free', email: 'ananya.rao@example.com' },
  { label: 'Rohan Iyer', description: 'Candidate, Pro', email: 'rohan.iyer@example.com' },
  { label: 'Paylekha', description: 'Recruiter, Pro', email: 'hiring@paylekha.example' },
  { label: 'Nilgiri Stack', description: 'Recruiter, Free', email: 'hiring@nilgiristack.example' },
];
