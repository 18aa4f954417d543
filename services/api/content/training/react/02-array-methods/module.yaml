title: "Map, filter and reduce"
minutes: 35
skills: [JavaScript]
fileName: scores.js
hints:
  - "Chain `filter` and then `map` to get the names."
  - "Give `reduce` a starting value of `0`, so that an empty array works."
  - "Copy before sorting: `[...players].sort((a, b) => b.runs - a.runs)`."
checks:
  - name: "Lists players with 50 runs or more"
    code: |
      const players = [{ name: 'Asha', runs: 50 }, { name: 'Ravi', runs: 9 }, { name: 'Meena', runs: 104 }];
      console.log(getFiftyNames(players).join(', '));
    expected: |
      Asha, Meena
  - name: "Totals a full and an empty scorecard"
    code: |
      const players = [{ name: 'Asha', runs: 50 }, { name: 'Ravi', runs: 9 }, { name: 'Meena', runs: 104 }];
      console.log(getTotalRuns(players), getTotalRuns([]));
    expected: |
      163 0
  - name: "Returns the top two, highest first"
    code: |
      const players = [{ name: 'Asha', runs: 50 }, { name: 'Ravi', runs: 9 }, { name: 'Meena', runs: 104 }];
      console.log(getTopScorers(players, 2).map((player) => player.name).join(', '));
    expected: |
      Meena, Asha
  - name: "Leaves the original order unchanged"
    code: |
      const players = [{ name: 'Asha', runs: 50 }, { name: 'Ravi', runs: 9 }, { name: 'Meena', runs: 104 }];
      getTopScorers(players, 2);
      console.log(players.map((player) => player.name).join(', '));
    expected: |
      Asha, Ravi, Meena
