title: "Project: cricket scoreboard"
minutes: 60
skills: [Java]
fileName: Scoreboard.java
hints:
  - Keep three counters, for runs, wickets and balls.
  - Test for `W`, `WD` and `NB` with `equals` before you parse a number.
  - Completed overs are `balls / 6`, and the remaining balls are `balls % 6`.
checks:
  - name: Adds runs and wickets
    code: |
      System.out.println(Scoreboard.getScore("1,4,W,0"));
    expected: |
      5/1 (0.4)
  - name: Does not count wides or no-balls as balls
    code: |
      System.out.println(Scoreboard.getScore("WD,6,NB"));
    expected: |
      8/0 (0.1)
  - name: Starts a new over after six balls
    code: |
      System.out.println(Scoreboard.getScore("1,1,2,0,4,W,6"));
    expected: |
      14/1 (1.1)
  - name: Ignores case, spaces and empty pieces
    code: |
      System.out.println(Scoreboard.getScore(" w , wd,, 2"));
    expected: |
      3/1 (0.2)
  - name: Shows the score before the first ball
    code: |
      System.out.println(Scoreboard.getScore(""));
    expected: |
      0/0 (0.0)
