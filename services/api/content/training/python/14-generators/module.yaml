title: Generators
minutes: 40
skills: [Python]
fileName: batches.py
hints:
  - Keep a set of the numbers you have already yielded.
  - When a batch is full, yield it and start a new list. After the loop, yield any leftover items.
checks:
  - name: Skips repeats and keeps the order
    code: |
      print(list(skip_repeats(["903", "901", "903", "902", "901"])))
    expected: |
      ['903', '901', '902']
  - name: Yields a shorter last batch
    code: |
      print(list(generate_batches(iter([1, 2, 3, 4, 5]), 2)))
    expected: |
      [[1, 2], [3, 4], [5]]
  - name: Never yields an empty batch
    code: |
      print(list(generate_batches([1, 2, 3], 3)))
      print(list(generate_batches([], 3)))
    expected: |
      [[1, 2, 3]]
      []
  - name: Reads only as far as needed
    code: |
      source = iter(range(1000))
      batches = generate_batches(skip_repeats(source), 3)
      print(next(batches))
      print("Next unread:", next(source, None))
    expected: |
      [0, 1, 2]
      Next unread: 3
