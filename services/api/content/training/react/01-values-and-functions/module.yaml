title: "Values and functions"
minutes: 30
skills: [JavaScript]
fileName: fare.js
hints:
  - "Round the distance up first with `Math.ceil(distanceKm)`."
  - "`Math.max(0, roundedKm - 2)` gives the kilometres that cost extra."
  - "Write `isNight = false` in the parameter list, and multiply by 1.5 when it is true."
checks:
  - name: "Rides of 0.5 km and 2 km cost the minimum"
    code: |
      console.log(getFare(0.5), getFare(2));
    expected: |
      30 30
  - name: "Rides of 4.2 km and 5 km cost the same"
    code: |
      console.log(getFare(4.2), getFare(5));
    expected: |
      78 78
  - name: "A 3 km night ride costs 1.5 times as much"
    code: |
      console.log(getFare(3, true));
    expected: |
      69
  - name: "Formats the destination and fare"
    code: |
      console.log(formatFare('Indiranagar', 126));
    expected: |
      Indiranagar: ₹126
