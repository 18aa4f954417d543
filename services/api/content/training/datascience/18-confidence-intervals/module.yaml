title: Confidence intervals
minutes: 45
skills:
- Statistics
- Python
fileName: survey.py
hints:
- The margin for a proportion is `1.96 * sqrt(p * (1 - p) / size)`.
- For a mean, the standard error is `stdev(values) / sqrt(len(values))`.
- Round the sample size up with `ceil`, not with `round`.
checks:
- name: Gives the interval for a share
  code: |
    lower, upper = estimate_share(20, 100)
    print(f"{lower:.3f} {upper:.3f}")
  expected: |
    0.122 0.278
- name: Narrows with a larger sample
  code: |
    lower, upper = estimate_share(320, 1600)
    print(f"{lower:.3f} {upper:.3f}")
  expected: |
    0.180 0.220
- name: Gives the interval for a mean
  code: |
    lower, upper = estimate_mean([100, 200, 300] * 12)
    print(f"{lower:.2f} {upper:.2f}")
  expected: |
    172.95 227.05
- name: Rounds the sample size up
  code: |
    print(get_sample_size(0.05), get_sample_size(0.03))
  expected: |
    385 1068
