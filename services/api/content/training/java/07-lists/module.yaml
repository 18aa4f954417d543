title: Lists
minutes: 35
skills: [Java, Data Structures]
fileName: Playlist.java
hints:
  - Copy `recent`, remove the song, then call `add(0, song)`.
  - While the list is too long, remove the item at index `size() - 1`.
checks:
  - name: Puts a new song first
    code: |
      var recent = new ArrayList<>(List.of("Megha", "Safar", "Nila"));
      System.out.println(Playlist.addRecent(recent, "Dhun", 5));
      System.out.println(Playlist.addRecent(List.of(), "Dhun", 5));
    expected: |
      [Dhun, Megha, Safar, Nila]
      [Dhun]
  - name: Moves a repeated song to the front
    code: |
      var recent = new ArrayList<>(List.of("Megha", "Safar", "Nila"));
      System.out.println(Playlist.addRecent(recent, "Safar", 3));
    expected: |
      [Safar, Megha, Nila]
  - name: Drops songs beyond the limit
    code: |
      var recent = new ArrayList<>(List.of("Megha", "Safar", "Nila"));
      System.out.println(Playlist.addRecent(recent, "Dhun", 2));
    expected: |
      [Dhun, Megha]
  - name: Leaves the input unchanged
    code: |
      var recent = new ArrayList<>(List.of("Megha", "Safar", "Nila"));
      Playlist.addRecent(recent, "Nila", 2);
      System.out.println(recent);
    expected: |
      [Megha, Safar, Nila]
