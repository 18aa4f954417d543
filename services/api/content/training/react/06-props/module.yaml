title: "Props and conditions"
minutes: 35
skills: [React]
fileName: Product.jsx
hints:
  - "Destructure the props: `{ name, price, stockCount, children }`."
  - "Use a full comparison before `&&`, such as `stockCount === 0 && <p>Sold out</p>`."
  - "Low stock means `stockCount > 0 && stockCount <= 5`. Put `{children}` last."
checks:
  - name: "Shows no stock message for 6 items"
    code: |
      const printProduct = (element) => {
        render(element);
        const nodes = [...screen.getByRole('article').childNodes];
        console.log(nodes.map((node) => node.textContent).filter(Boolean).join(' | '));
      };
      printProduct(<Product name="Kurta" price={799} stockCount={6} />);
    expected: |
      Kurta | ₹799
  - name: "Warns when 5 are left"
    code: |
      const printProduct = (element) => {
        render(element);
        const nodes = [...screen.getByRole('article').childNodes];
        console.log(nodes.map((node) => node.textContent).filter(Boolean).join(' | '));
      };
      printProduct(<Product name="Dupatta" price={349} stockCount={5} />);
    expected: |
      Dupatta | ₹349 | Only 5 left
  - name: "Shows Sold out without a stray zero"
    code: |
      const printProduct = (element) => {
        render(element);
        const nodes = [...screen.getByRole('article').childNodes];
        console.log(nodes.map((node) => node.textContent).filter(Boolean).join(' | '));
      };
      printProduct(<Product name="Saree" price={999} stockCount={0} />);
    expected: |
      Saree | ₹999 | Sold out
  - name: "Shows the children last"
    code: |
      const printProduct = (element) => {
        render(element);
        const nodes = [...screen.getByRole('article').childNodes];
        console.log(nodes.map((node) => node.textContent).filter(Boolean).join(' | '));
      };
      printProduct(<Product name="Shawl" price={650} stockCount={1}><button>Buy</button></Product>);
    expected: |
      Shawl | ₹650 | Only 1 left | Buy
