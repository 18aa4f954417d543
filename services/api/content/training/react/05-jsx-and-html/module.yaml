title: "JSX and semantic HTML"
minutes: 35
skills: [React, HTML]
fileName: ShopCard.jsx
hints:
  - "Replace the `div` with `<article className=\"shop\">`."
  - "Put JavaScript values in braces: `<h2>{shop.name}</h2>` and `src={shop.photoUrl}`."
  - "The link's address can be built as `href={'tel:' + shop.phone}`."
checks:
  - name: "Is an article with the class shop"
    code: |
      render(<ShopCard />);
      console.log(screen.getByRole('article').className);
    expected: |
      shop
  - name: "Has the name as a level 2 heading"
    code: |
      render(<ShopCard />);
      console.log(screen.getByRole('heading', { level: 2 }).textContent);
    expected: |
      Lakshmi Sweets
  - name: "Shows the photo with alt text"
    code: |
      render(<ShopCard />);
      console.log(screen.getByAltText('Lakshmi Sweets').getAttribute('src'));
    expected: |
      /lakshmi.jpg
  - name: "Links to the phone number"
    code: |
      render(<ShopCard />);
      console.log(screen.getByRole('link', { name: 'Call shop' }).getAttribute('href'));
    expected: |
      tel:04400001234
