title: Lists and averages
minutes: 30
skills:
- Python
fileName: marks.py
hints:
- 'Start `get_mean` and `get_median` with `if not marks: return None`.'
- Sort with `sorted(marks)`, then find the middle index with `len(marks) // 2`.
- For an even count, average the values at `middle - 1` and `middle`.
checks:
- name: Finds the mean
  code: |
    print(f"{get_mean([40, 55, 90, 40]):.2f}")
  expected: |
    56.25
- name: Finds the median of odd and even counts
  code: |
    print(float(get_median([91, 12, 58])))
    print(float(get_median([70, 10, 99, 35])))
  expected: |
    58.0
    52.5
- name: Counts exactly 40 as a pass
  code: |
    print(count_passes([39, 40, 88, 0]))
  expected: |
    2
- name: Handles an empty list
  code: |
    print(get_mean([]), get_median([]), count_passes([]))
  expected: |
    None None 0
- name: Leaves the list in its original order
  code: |
    marks = [80, 20, 50]
    print(float(get_median(marks)), marks)
  expected: |
    50.0 [80, 20, 50]
