title: Spread and outliers
minutes: 40
skills:
- Statistics
- NumPy
fileName: spread.py
hints:
- The sample standard deviation needs `ddof=1`.
- Get both quartiles with `np.percentile(minutes, [25, 75])`.
- Build a mask for each side and combine them with `|`.
checks:
- name: Gives the median and 90th percentile
  code: |
    import numpy as np
    summary = describe_times(np.array([30, 22, 60, 28, 25, 35]))
    print(f"{summary['median']:.1f} {summary['p90']:.1f}")
  expected: |
    29.0 47.5
- name: Uses the sample standard deviation
  code: |
    import numpy as np
    print(f"{describe_times(np.array([20, 30, 40]))['std']:.2f}")
  expected: |
    10.00
- name: Finds outliers on both sides
  code: |
    import numpy as np
    minutes = np.array([30, 95, 28, 32, 2, 31, 29, 33, 27])
    print([int(value) for value in find_outliers(minutes)])
  expected: |
    [95, 2]
- name: Keeps values exactly on a limit
  code: |
    import numpy as np
    print([int(value) for value in find_outliers(np.array([5, 20, 25, 30, 45]))])
    print([int(value) for value in find_outliers(np.array([5, 20, 25, 30, 46]))])
  expected: |
    []
    [46]
