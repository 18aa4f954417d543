title: Maps and sets
minutes: 40
skills: [Java, Data Structures]
fileName: Poll.java
hints:
  - Keep the voters in a `HashSet` and the counts in a `TreeMap`.
  - Loop over the sorted counts and replace the winner only when a count is strictly larger.
checks:
  - name: Counts dishes in alphabetical order
    code: |
      String[][] votes = {{"A", "poha"}, {"B", "dosa"}, {"C", "poha"}, {"D", "idli"}, {"E", "biryani"}, {"F", "vada"}, {"G", "chaat"}};
      System.out.println(Poll.countVotes(votes));
      System.out.println(Poll.getWinner(votes));
    expected: |
      {biryani=1, chaat=1, dosa=1, idli=1, poha=2, vada=1}
      poha
  - name: Counts only a voter's first vote
    code: |
      System.out.println(Poll.countVotes(new String[][] {{"A", "upma"}, {"A", "dosa"}, {"A", "upma"}}));
    expected: |
      {upma=1}
  - name: Breaks a tie alphabetically
    code: |
      System.out.println(Poll.getWinner(new String[][] {{"A", "vada"}, {"B", "idli"}, {"C", "poha"}}));
    expected: |
      idli
  - name: Has no winner without votes
    code: |
      System.out.println(Poll.getWinner(new String[0][]));
    expected: |
      none
