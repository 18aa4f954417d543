title: Precision and recall
minutes: 50
skills:
- Machine Learning
- NumPy
fileName: fraud.py
hints:
- Build the masks `scores >= threshold` and `actual == 1`, and combine them with `&` and `~`.
- When `tp` is 0, both precision and recall are 0, so you can return early.
- Write an inner function that returns a threshold's cost, and pass it to `min` as `key`.
checks:
- name: Flags a score exactly on the threshold
  code: |
    import numpy as np
    actual = np.array([1, 0, 1, 0, 0, 1, 0, 0])
    scores = np.array([0.9, 0.6, 0.5, 0.55, 0.4, 0.3, 0.15, 0.1])
    print([int(count) for count in count_outcomes(actual, scores, 0.5)])
  expected: |
    [2, 2, 1]
- name: Gives precision, then recall
  code: |
    import numpy as np
    actual = np.array([1, 0, 1, 0, 0, 1, 0, 0])
    scores = np.array([0.9, 0.6, 0.5, 0.55, 0.4, 0.3, 0.15, 0.1])
    precision, recall = score_alerts(actual, scores, 0.5)
    print(f"{precision:.2f} {recall:.2f}")
  expected: |
    0.50 0.67
- name: Gives 0 when nothing is flagged
  code: |
    import numpy as np
    actual = np.array([1, 0, 1, 0, 0, 1, 0, 0])
    scores = np.array([0.9, 0.6, 0.5, 0.55, 0.4, 0.3, 0.15, 0.1])
    precision, recall = score_alerts(actual, scores, 0.95)
    print(f"{precision:.2f} {recall:.2f}")
  expected: |
    0.00 0.00
- name: Picks the cheapest threshold, earliest on a tie
  code: |
    import numpy as np
    actual = np.array([1, 0, 1, 0, 0, 1, 0, 0])
    scores = np.array([0.9, 0.6, 0.5, 0.55, 0.4, 0.3, 0.15, 0.1])
    print(choose_threshold(actual, scores, [0.8, 0.1, 0.3, 0.2, 0.5]))
  expected: |
    0.3
