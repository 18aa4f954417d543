title: Threads and concurrency
minutes: 50
skills: [Java, Multithreading]
fileName: Sale.java
hints:
  - Put `synchronized` before the return type, and check the stock before you reduce it.
  - Create a pool with one thread for each seller, call `invokeAll`, then `get` each future.
checks:
  - name: Stops selling when stock runs out
    code: |
      var sale = new Sale(2);
      System.out.println(sale.reserveItem() + " " + sale.reserveItem() + " " + sale.reserveItem());
    expected: |
      true true false
  - name: Sells exactly the stock across four threads
    code: |
      var pool = Executors.newFixedThreadPool(4);
      try {
        long soldCount = 0;
        for (int round = 0; round < 2; round++) {
          var sale = new Sale(100000);
          var barrier = new CyclicBarrier(4);
          Callable<Long> buyer = () -> {
            barrier.await();
            return IntStream.range(0, 50000).filter(attempt -> sale.reserveItem()).count();
          };
          for (var future : pool.invokeAll(Collections.nCopies(4, buyer))) {
            soldCount += future.get();
          }
        }
        System.out.println(soldCount);
      } finally {
        pool.shutdown();
      }
    expected: |
      200000
  - name: Makes a buyer wait while the sale is locked
    code: |
      var sale = new Sale(1);
      var buyer = new Thread(sale::reserveItem);
      synchronized (sale) {
        buyer.start();
        do {
          buyer.join(20);
        } while (buyer.getState() == Thread.State.RUNNABLE);
        System.out.println(buyer.isAlive() ? "Buyer is waiting" : "Buyer has finished");
      }
      buyer.join();
    expected: |
      Buyer is waiting
  - name: Runs sellers together and keeps their order
    code: |
      var started = new CountDownLatch(1);
      Callable<Integer> slowSeller = () -> {
        if (!started.await(2, TimeUnit.SECONDS)) {
          throw new TimeoutException("The sellers ran one after another");
        }
        return 499;
      };
      Callable<Integer> fastSeller = () -> {
        started.countDown();
        return 450;
      };
      System.out.println(Sale.fetchQuotes(List.of(slowSeller, fastSeller)));
    expected: |
      [499, 450]
