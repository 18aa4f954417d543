title: Variables and methods
minutes: 25
skills: [Java]
fileName: Fare.java
hints:
  - Multiply `km` by the rate, then add the starting charge.
  - Cast `fare` to `double` before dividing. The leftover is a remainder, so use `%`.
checks:
  - name: Charges for 4 km and 11 km
    code: |
      System.out.println(Fare.getFare(4));
      System.out.println(Fare.getFare(11));
    expected: |
      90
      195
  - name: Charges the starting fare for 0 km
    code: |
      System.out.println(Fare.getFare(0));
    expected: |
      30
  - name: Keeps the decimal part of a share
    code: |
      System.out.println(Fare.getShare(75, 2));
    expected: |
      37.5
  - name: Finds the unpaid rupees
    code: |
      System.out.println(Fare.getLeftover(110, 3));
      System.out.println(Fare.getLeftover(90, 3));
    expected: |
      2
      0
