export const JOB_INPUT = {
  title: 'Junior Backend Engineer',
  description: 'Build and test payment APIs with a senior engineer during your first six months.',
  location: 'Bengaluru',
  remote: false,
  type: 'full-time',
  skills: ['Java', 'SQL'],
};
