title: "Project: metro route finder"
minutes: 75
skills: [Java, Algorithms, Data Structures]
fileName: Metro.java
hints:
  - Keep a queue of stations, and a map from each station to the previous one.
  - Put `start` in the map first, so that it is never visited again.
  - From `end`, follow the map back to `start`, adding each station at index 0.
checks:
  - name: Takes the shorter side of a loop
    code: |
      Map<String, List<String>> network = Map.of(
        "Fort", List.of("Bazaar", "Lake"),
        "Bazaar", List.of("Fort", "College"),
        "College", List.of("Bazaar", "Stadium"),
        "Stadium", List.of("College", "Lake", "Airport"),
        "Lake", List.of("Fort", "Stadium"),
        "Airport", List.of("Stadium"),
        "Depot", List.of());
      System.out.println(Metro.findRoute(network, "Fort", "Airport"));
      System.out.println(Metro.findRoute(network, "College", "Fort"));
    expected: |
      [Fort, Lake, Stadium, Airport]
      [College, Bazaar, Fort]
  - name: Stays at the same station
    code: |
      Map<String, List<String>> network = Map.of(
        "Fort", List.of("Bazaar", "Lake"),
        "Bazaar", List.of("Fort", "College"),
        "College", List.of("Bazaar", "Stadium"),
        "Stadium", List.of("College", "Lake", "Airport"),
        "Lake", List.of("Fort", "Stadium"),
        "Airport", List.of("Stadium"),
        "Depot", List.of());
      System.out.println(Metro.findRoute(network, "Lake", "Lake"));
    expected: |
      [Lake]
  - name: Finds no route to an unconnected station
    code: |
      Map<String, List<String>> network = Map.of(
        "Fort", List.of("Bazaar", "Lake"),
        "Bazaar", List.of("Fort", "College"),
        "College", List.of("Bazaar", "Stadium"),
        "Stadium", List.of("College", "Lake", "Airport"),
        "Lake", List.of("Fort", "Stadium"),
        "Airport", List.of("Stadium"),
        "Depot", List.of());
      System.out.println(Metro.findRoute(network, "Fort", "Depot"));
    expected: |
      []
  - name: Finds no route for unknown stations
    code: |
      Map<String, List<String>> network = Map.of(
        "Fort", List.of("Bazaar", "Lake"),
        "Bazaar", List.of("Fort", "College"),
        "College", List.of("Bazaar", "Stadium"),
        "Stadium", List.of("College", "Lake", "Airport"),
        "Lake", List.of("Fort", "Stadium"),
        "Airport", List.of("Stadium"),
        "Depot", List.of());
      System.out.println(Metro.findRoute(network, "Zoo", "Fort"));
      System.out.println(Metro.findRoute(network, "Fort", "Zoo"));
    expected: |
      []
      []
