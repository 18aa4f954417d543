title: "Sharing data with context"
minutes: 40
skills: [React]
fileName: Language.jsx
hints:
  - "Call `createContext({ language: 'en' })` once, outside the components."
  - "In the provider, keep the language in state and pass `value={{ language, setLanguage }}`."
  - "Both `Greeting` and `HindiButton` read that value with `useContext`."
checks:
  - name: "Reaches a deeply nested greeting"
    code: |
      const Page = () => <main><section><Greeting /></section></main>;
      console.log(render(<LanguageProvider initialLanguage="ta"><Page /></LanguageProvider>).container.textContent);
    expected: |
      Vanakkam
  - name: "Uses English without a provider"
    code: |
      console.log(render(<Greeting />).container.textContent);
    expected: |
      Hello
  - name: "Switches every greeting in its own provider"
    code: |
      render(<>
        <LanguageProvider initialLanguage="en"><Greeting /><HindiButton /><Greeting /></LanguageProvider>
        <LanguageProvider initialLanguage="ta"><Greeting /></LanguageProvider>
      </>);
      fireEvent.click(screen.getByText('Hindi'));
      console.log([...document.querySelectorAll('p')].map((paragraph) => paragraph.textContent).join(', '));
    expected: |
      Namaste, Namaste, Vanakkam
