title: Loops and arrays
minutes: 35
skills: [Java]
fileName: Rainfall.java
hints:
  - Declare the total before the loop and add each value to it.
  - Count the current dry spell, reset it on a rainy day, and update the longest after every day.
checks:
  - name: Adds the rain of every day
    code: |
      System.out.println(Rainfall.getTotal(new int[] {12, 0, 30, 5}));
    expected: |
      47
  - name: Finds the longest of several dry spells
    code: |
      System.out.println(Rainfall.getLongestDrySpell(new int[] {0, 4, 0, 0, 0, 9, 0}));
    expected: |
      3
  - name: Counts a dry spell at the end
    code: |
      System.out.println(Rainfall.getLongestDrySpell(new int[] {0, 7, 0, 0}));
    expected: |
      2
  - name: Returns 0 for an empty array
    code: |
      System.out.println(Rainfall.getTotal(new int[0]));
      System.out.println(Rainfall.getLongestDrySpell(new int[0]));
    expected: |
      0
      0
