title: Big O and binary search
minutes: 45
skills: [Java, Algorithms]
fileName: Timetable.java
hints:
  - Start with `low = 0` and `high = departures.size()`.
  - If the middle time is too early, set `low = middle + 1`. Otherwise set `high = middle`.
  - After the loop, check whether `low` is past the last index.
checks:
  - name: Finds the next departure
    code: |
      var times = List.of(600, 615, 640, 700);
      System.out.println(Timetable.findNextIndex(times, 620));
      System.out.println(Timetable.findNextIndex(times, 500));
    expected: |
      2
      0
  - name: Returns the first of equal times
    code: |
      System.out.println(Timetable.findNextIndex(List.of(600, 615, 615, 615, 700), 615));
    expected: |
      1
  - name: Returns -1 when no train is left
    code: |
      System.out.println(Timetable.findNextIndex(List.of(600, 615), 616));
      System.out.println(Timetable.findNextIndex(List.of(), 600));
    expected: |
      -1
      -1
  - name: Searches ten lakh times in 100 reads
    code: |
      var times = new AbstractList<Integer>() {
        int readCount;
        public int size() { return 1000000; }
        public Integer get(int index) {
          if (++readCount > 100) {
            throw new IllegalStateException("More than 100 departures were read");
          }
          return index * 2;
        }
      };
      System.out.println(Timetable.findNextIndex(times, 1500001));
    expected: |
      750001
