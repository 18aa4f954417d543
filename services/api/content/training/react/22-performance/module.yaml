title: "Avoiding wasted renders"
minutes: 45
skills: [React]
fileName: RankList.jsx
hints:
  - "Wrap the ranking in `useMemo`, with `[rankColleges, colleges]` as its dependencies."
  - "Define the row as `const Row = memo(function Row(props) { ... })`."
  - "`memo` only helps when the props stay the same. Pass `onSelect={setSelectedId}`, not a new arrow function."
checks:
  - name: "Does not rank again after a tap"
    code: |
      let rankCount = 0;
      const renderedNames = [];
      const props = {
        colleges: ['Trichy', 'Surathkal', 'Warangal'].map((name, id) => ({ id, name })),
        rankColleges: (colleges) => { rankCount += 1; return [...colleges]; },
        formatName: ({ name }) => { renderedNames.push(name); return name; },
      };
      const { rerender } = render(<RankList {...props} />);
      fireEvent.click(screen.getByText('Trichy'));
      console.log('Rankings:', rankCount);
    expected: |
      Rankings: 1
  - name: "Re-renders only the rows that changed"
    code: |
      let rankCount = 0;
      const renderedNames = [];
      const props = {
        colleges: ['Trichy', 'Surathkal', 'Warangal'].map((name, id) => ({ id, name })),
        rankColleges: (colleges) => { rankCount += 1; return [...colleges]; },
        formatName: ({ name }) => { renderedNames.push(name); return name; },
      };
      const { rerender } = render(<RankList {...props} />);
      fireEvent.click(screen.getByText('Trichy'));
      renderedNames.length = 0;
      fireEvent.click(screen.getByText('Warangal'));
      console.log('Rendered:', renderedNames.join(', '));
      console.log('Selected:', screen.getByRole('button', { pressed: true }).textContent);
    expected: |
      Rendered: Trichy, Warangal
      Selected: Warangal
  - name: "Ranks again when either input changes"
    code: |
      let rankCount = 0;
      const renderedNames = [];
      const props = {
        colleges: ['Trichy', 'Surathkal', 'Warangal'].map((name, id) => ({ id, name })),
        rankColleges: (colleges) => { rankCount += 1; return [...colleges]; },
        formatName: ({ name }) => { renderedNames.push(name); return name; },
      };
      const { rerender } = render(<RankList {...props} />);
      const printNames = () => console.log(screen.getAllByRole('button').map((button) => button.textContent).join(', '));
      const colleges = props.colleges.slice(1);
      rerender(<RankList {...props} colleges={colleges} />);
      printNames();
      rerender(<RankList {...props} colleges={colleges} rankColleges={(items) => [...items].reverse()} />);
      printNames();
    expected: |
      Surathkal, Warangal
      Warangal, Surathkal
