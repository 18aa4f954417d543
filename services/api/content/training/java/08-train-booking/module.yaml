title: "Project: train booking"
minutes: 60
skills: [Java, Object-Oriented Programming, Data Structures]
fileName: Coach.java
hints:
  - You can keep two collections, or one list of all passengers in booking order.
  - With one list, a passenger is confirmed when their index is below `seatCount`.
  - The waiting number is then `index - seatCount + 1`.
checks:
  - name: Confirms seats, then starts a waiting list
    code: |
      var coach = new Coach(2);
      var names = List.of("Asha", "Bala", "Charu", "Dev");
      names.forEach(coach::bookSeat);
      System.out.println(names.stream().map(coach::getStatus).toList());
    expected: |
      [CNF, CNF, WL1, WL2]
  - name: Gives a freed seat to the first waiting
    code: |
      var coach = new Coach(2);
      var names = List.of("Asha", "Bala", "Charu", "Dev");
      names.forEach(coach::bookSeat);
      coach.cancelBooking("Asha");
      System.out.println(names.stream().map(coach::getStatus).toList());
    expected: |
      [NONE, CNF, CNF, WL1]
  - name: Frees no seat when a waiting passenger leaves
    code: |
      var coach = new Coach(2);
      var names = List.of("Asha", "Bala", "Charu", "Dev");
      names.forEach(coach::bookSeat);
      coach.cancelBooking("Charu");
      System.out.println(names.stream().map(coach::getStatus).toList());
    expected: |
      [CNF, CNF, NONE, WL1]
  - name: Ignores repeat bookings and unknown names
    code: |
      var coach = new Coach(2);
      var names = List.of("Asha", "Bala", "Charu", "Dev");
      names.forEach(coach::bookSeat);
      coach.bookSeat("Asha");
      coach.bookSeat("Charu");
      coach.cancelBooking("Zoya");
      coach.bookSeat("Esha");
      System.out.println(coach.getStatus("Esha"));
    expected: |
      WL3
