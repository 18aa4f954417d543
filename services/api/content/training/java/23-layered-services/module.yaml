title: Services and repositories
minutes: 50
skills: [Java, Object-Oriented Programming, Design Patterns]
fileName: SignupService.java
hints:
  - Keep both constructor parameters in `private final` fields.
  - Use `replace(" ", "")`, then `matches("[6-9][0-9]{9}")`.
checks:
  - name: Saves the cleaned number, then sends
    code: |
      var users = new UserRepository() {
        boolean isOffline;
        public boolean hasUser(String phone) { return phone.equals("9000000001"); }
        public void saveUser(String phone) {
          if (isOffline) throw new UncheckedIOException(new IOException("database is offline"));
          System.out.println("Saved " + phone);
        }
      };
      var service = new SignupService(users, (phone, text) -> System.out.println(text + " to " + phone));
      Consumer<String> registerUser = phone -> {
        try {
          service.registerUser(phone);
        } catch (RuntimeException error) {
          System.out.println(error.getClass().getSimpleName());
        }
      };
      registerUser.accept("90000 00002");
    expected: |
      Saved 9000000002
      Welcome to 9000000002
  - name: Refuses invalid numbers
    code: |
      var users = new UserRepository() {
        boolean isOffline;
        public boolean hasUser(String phone) { return phone.equals("9000000001"); }
        public void saveUser(String phone) {
          if (isOffline) throw new UncheckedIOException(new IOException("database is offline"));
          System.out.println("Saved " + phone);
        }
      };
      var service = new SignupService(users, (phone, text) -> System.out.println(text + " to " + phone));
      Consumer<String> registerUser = phone -> {
        try {
          service.registerUser(phone);
        } catch (RuntimeException error) {
          System.out.println(error.getClass().getSimpleName());
        }
      };
      List.of("5000000002", "90000", "90000000021").forEach(registerUser);
    expected: |
      IllegalArgumentException
      IllegalArgumentException
      IllegalArgumentException
  - name: Refuses a registered number
    code: |
      var users = new UserRepository() {
        boolean isOffline;
        public boolean hasUser(String phone) { return phone.equals("9000000001"); }
        public void saveUser(String phone) {
          if (isOffline) throw new UncheckedIOException(new IOException("database is offline"));
          System.out.println("Saved " + phone);
        }
      };
      var service = new SignupService(users, (phone, text) -> System.out.println(text + " to " + phone));
      Consumer<String> registerUser = phone -> {
        try {
          service.registerUser(phone);
        } catch (RuntimeException error) {
          System.out.println(error.getClass().getSimpleName());
        }
      };
      registerUser.accept("90000 00001");
    expected: |
      IllegalStateException
  - name: Sends nothing when saving fails
    code: |
      var users = new UserRepository() {
        boolean isOffline;
        public boolean hasUser(String phone) { return phone.equals("9000000001"); }
        public void saveUser(String phone) {
          if (isOffline) throw new UncheckedIOException(new IOException("database is offline"));
          System.out.println("Saved " + phone);
        }
      };
      var service = new SignupService(users, (phone, text) -> System.out.println(text + " to " + phone));
      Consumer<String> registerUser = phone -> {
        try {
          service.registerUser(phone);
        } catch (RuntimeException error) {
          System.out.println(error.getClass().getSimpleName());
        }
      };
      users.isOffline = true;
      registerUser.accept("9000000002");
    expected: |
      UncheckedIOException
