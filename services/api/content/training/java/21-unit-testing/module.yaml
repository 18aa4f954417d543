title: Writing unit tests
minutes: 45
skills: [Java, Unit Testing]
fileName: FeeTest.java
hints:
  - Test both sides of every boundary, including -1 and 0.
  - For -1, return from the `catch` block and throw `AssertionError` after it.
checks:
  - name: Accepts the correct implementation
    code: |
      IntUnaryOperator correctFee = total -> {
        if (total < 0) throw new IllegalArgumentException("total is negative");
        return total < 200 ? 40 : total < 499 ? 20 : 0;
      };
      Consumer<IntUnaryOperator> runTest = fee -> {
        try {
          FeeTest.testFee(fee);
          System.out.println("No AssertionError");
        } catch (AssertionError error) {
          System.out.println("AssertionError");
        }
      };
      runTest.accept(correctFee);
    expected: |
      No AssertionError
  - name: Catches wrong fees at 0, 199 and 200
    code: |
      IntUnaryOperator correctFee = total -> {
        if (total < 0) throw new IllegalArgumentException("total is negative");
        return total < 200 ? 40 : total < 499 ? 20 : 0;
      };
      Consumer<IntUnaryOperator> runTest = fee -> {
        try {
          FeeTest.testFee(fee);
          System.out.println("No AssertionError");
        } catch (AssertionError error) {
          System.out.println("AssertionError");
        }
      };
      for (int boundary : new int[] {0, 199, 200}) {
        runTest.accept(total -> total == boundary ? 0 : correctFee.applyAsInt(total));
      }
    expected: |
      AssertionError
      AssertionError
      AssertionError
  - name: Catches free delivery starting early or late
    code: |
      IntUnaryOperator correctFee = total -> {
        if (total < 0) throw new IllegalArgumentException("total is negative");
        return total < 200 ? 40 : total < 499 ? 20 : 0;
      };
      Consumer<IntUnaryOperator> runTest = fee -> {
        try {
          FeeTest.testFee(fee);
          System.out.println("No AssertionError");
        } catch (AssertionError error) {
          System.out.println("AssertionError");
        }
      };
      runTest.accept(total -> total == 498 ? 0 : correctFee.applyAsInt(total));
      runTest.accept(total -> total == 499 ? 20 : correctFee.applyAsInt(total));
    expected: |
      AssertionError
      AssertionError
  - name: Catches an accepted negative total
    code: |
      IntUnaryOperator correctFee = total -> {
        if (total < 0) throw new IllegalArgumentException("total is negative");
        return total < 200 ? 40 : total < 499 ? 20 : 0;
      };
      Consumer<IntUnaryOperator> runTest = fee -> {
        try {
          FeeTest.testFee(fee);
          System.out.println("No AssertionError");
        } catch (AssertionError error) {
          System.out.println("AssertionError");
        }
      };
      runTest.accept(total -> correctFee.applyAsInt(Math.max(0, total)));
    expected: |
      AssertionError
