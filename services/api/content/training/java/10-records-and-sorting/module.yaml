title: Records, enums and sorting
minutes: 40
skills: [Java, Object-Oriented Programming, Data Structures]
fileName: Helpdesk.java
hints:
  - Copying the tickets into a `HashSet` removes equal records.
  - Build the reversed age comparator separately, then pass it to `thenComparing`.
checks:
  - name: Puts higher priority first
    code: |
      var tickets = List.of(new Ticket(1, Priority.LOW, 9), new Ticket(2, Priority.HIGH, 1), new Ticket(3, Priority.MEDIUM, 5));
      System.out.println(Helpdesk.sortTickets(tickets).stream().map(Ticket::id).toList());
    expected: |
      [2, 3, 1]
  - name: Breaks ties by age, then id
    code: |
      var tickets = List.of(new Ticket(7, Priority.LOW, 2), new Ticket(4, Priority.LOW, 2), new Ticket(9, Priority.LOW, 30));
      System.out.println(Helpdesk.sortTickets(tickets).stream().map(Ticket::id).toList());
    expected: |
      [9, 4, 7]
  - name: Removes repeats without changing the input
    code: |
      var tickets = new ArrayList<>(List.of(new Ticket(5, Priority.LOW, 2), new Ticket(6, Priority.HIGH, 2), new Ticket(5, Priority.LOW, 2)));
      System.out.println(Helpdesk.sortTickets(tickets).stream().map(Ticket::id).toList());
      System.out.println(tickets.stream().map(Ticket::id).toList());
    expected: |
      [6, 5]
      [5, 6, 5]
