import { describe, expect, it } from 'vitest';
import { createPdf } from '../factories/pdfs.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function getSuggestions(draw: (document: PDFKit.PDFDocument) => void) {
  const pdf = await createPdf(draw);
  const { client } = await createCandidate(server);
  return (await client.put('/me/resume').attach('file', pdf, 'cv.pdf').expect(200)).body.suggestions;
}

function drawSection(document, heading: string, text: string, { x = 40, width = 515 } = {}) {
  document
    .font('Helvetica-Bold')
    .fontSize(12)
    .text(heading, x, document.y + 12, { width });
  document.font('Helvetica').fontSize(10).text(text, { width });
}

function drawTable(document, columnStyles: number[], data: string[][]) {
  document.font('Helvetica').fontSize(10);
  document.table({ columnStyles, data, defaultStyle: { padding: 8, align: { x: 'left', y: 'center' } } });
}

function getSectionSuggestions(heading: string, text: string) {
  return getSuggestions((document) => {
    document.fontSize(20).text('Asha Menon');
    drawSection(document, heading, text);
    drawSection(document, 'ACHIEVEMENTS', 'Won the Python quiz at Nilgiri University in 2029');
  });
}

describe('whole résumés', () => {
  it('reads a placement-cell table with wrapped cells and school rows', async () => {
    const suggestions = await getSuggestions((document) => {
      document.fontSize(16).text('CURRICULUM VITAE', { align: 'center' }).fontSize(14).text('S. KARTHIK');
      drawSection(document, 'CAREER OBJECTIVE', 'To join a company where I can use my skills in sales and grow.');
      drawSection(document, 'ACADEMIC QUALIFICATIONS', ' ');
      drawTable(
        document,
        [130, 140, 110, 65, 70],
        [
          ['Degree / Course', 'School / College', 'Board / University', 'Year', 'CGPA / %'],
          [
            'B.E. (Electronics and Communication)',
            'Sri Kaveri College of Engineering and Technology',
            'Nilgiri University',
            '2026',
            '8.42',
          ],
          ['HSC (Class XII)', 'Vaigai Higher Secondary School', 'State Board', '2022', '91.5%'],
          ['SSLC (Class X)', 'Vaigai Higher Secondary School', 'State Board', '2020', '94%'],
        ],
      );
      drawSection(document, 'TECHNICAL SKILLS', ' ');
      drawTable(
        document,
        [130, 385],
        [
          ['Languages', 'C, C++, Python'],
          ['Tools', 'MATLAB, Git'],
        ],
      );
      drawSection(document, 'PERSONAL DETAILS', 'Father’s Name: R. Subramanian\nLanguages Known: Tamil, English');
    });

    expect(suggestions).toEqual({
      name: 'S. Karthik',
      degree: 'B.E. (Electronics and Communication)',
      college: 'Sri Kaveri College of Engineering and Technology',
      gradYear: 2026,
      skills: ['C', 'C++', 'Python', 'MATLAB', 'Git'],
    });
  });

  it('reads education and skills from a narrow sidebar', async () => {
    const suggestions = await getSuggestions((document) => {
      const mainColumn = { x: 220, width: 335 };
      const sidebar = { x: 40, width: 140 };
      document.fontSize(26).text('Meera\nD’Souza', 220, 40).fontSize(14).text('Accounts Executive');
      drawSection(
        document,
        'Internships',
        'Audit trainee, Paylekha, 2028\nReconciled ledgers in SAP for a client in Pune.\nPrepared monthly statements.',
        mainColumn,
      );
      drawSection(document, 'Projects', 'A survey of 200 students at Nilgiri University on UPI use.', mainColumn);
      document.y = 130;
      drawSection(
        document,
        'Education',
        'B.Com (Hons)\nModern College of Arts, Science and Commerce\n2023 - 2026\nClass 12, CBSE\nKonkan Public School\n2023',
        sidebar,
      );
      drawSection(document, 'Key Skills', '• Tally ERP 9\n• MS Excel\n• GST\n• Petty cash', sidebar);
      drawSection(document, 'Languages', 'English\nMarathi', sidebar);
    });

    expect(suggestions).toEqual({
      name: 'Meera D’Souza',
      degree: 'B.Com (Hons)',
      college: 'Modern College of Arts, Science and Commerce',
      gradYear: 2026,
      skills: ['Tally', 'Excel', 'GST', 'Petty Cash'],
    });
  });

  it('reads headings in the margin and right-aligned dates', async () => {
    const suggestions = await getSuggestions((document) => {
      document.fontSize(22).text('ROHAN IYER', { align: 'center', characterSpacing: 1 });
      document.fontSize(12).text('Education', 40, 100).text('Skills', 40, 190).fontSize(10);
      document.text(
        'National Institute of Technology, Warangal\nBachelor of Technology - Computer Science; CGPA: 8.9/10',
        130,
        102,
      );
      document.text('Kendriya Vidyalaya, Mysuru\nSenior Secondary: 95.2%', 130, 140);
      document.text('Aug 2023 – May 2027', 130, 102, { align: 'right' }).text('2023', 130, 140, { align: 'right' });
      document.text('Languages: Java, JavaScript, SQL\nFrameworks: ReactJS, Node JS, Spring Boot', 130, 192);
    });

    expect(suggestions).toEqual({
      name: 'Rohan Iyer',
      degree: 'Bachelor of Technology in Computer Science',
      college: 'National Institute of Technology, Warangal',
      gradYear: 2027,
      skills: ['Java', 'JavaScript', 'SQL', 'React', 'Node.js', 'Spring Boot'],
    });
  });

  it('reads a form in one font size', async () => {
    const suggestions = await getSuggestions((document) =>
      document.text(
        'BIO-DATA\nFather’s Name: Ramesh Yadav\nName: Ms. Pooja Yadav\nQualification: BCA from Aravalli College in 2025\nSkills: HTML, CSS',
      ),
    );

    expect(suggestions).toEqual({
      name: 'Pooja Yadav',
      degree: 'BCA',
      college: 'Aravalli College',
      gradYear: 2025,
      skills: ['HTML', 'CSS'],
    });
  });

  it('suggests nothing for a document that is not a résumé', async () => {
    const suggestions = await getSuggestions((document) =>
      document.text('Fee receipt no. 2026/41\nKaveri Institute of Technology\nB.Tech, semester 3'),
    );

    expect(suggestions).toEqual({ skills: [] });
  });
});

describe('education', () => {
  it.each([
    [
      'a sentence',
      '• Completed B.Tech in Civil Engineering from Kaveri Institute of Technology with 7.8 CGPA in 2025.\n• Completed 12th from Vaigai Junior College in 2021.',
      'B.Tech in Civil Engineering',
      'Kaveri Institute of Technology',
      2025,
    ],
    [
      'oldest first',
      'Class X, Konkan Public School, 2018\nClass XII, Konkan Junior College, 2020\nB.Sc Physics, Aravalli College, 2023\nMCA, Nilgiri University, 2025',
      'MCA',
      'Nilgiri University',
      2025,
    ],
    [
      'dates first',
      '2024-26\nMBA (Finance)\nDeccan School of Business\n2021-24\nBBA\nAravalli College',
      'MBA (Finance)',
      'Deccan School of Business',
      2026,
    ],
    [
      'a college above its university',
      'Kaveri Engineering College\nNilgiri University\nB.Tech, Information Technology\n08/2022 - 05/2026',
      'B.Tech in Information Technology',
      'Kaveri Engineering College',
      2026,
    ],
    [
      'an open range',
      'B.Tech CSE | Nilgiri University | 2023 - Present\nIntermediate | Vaigai Junior College | 2023',
      'B.Tech CSE',
      'Nilgiri University',
      undefined,
    ],
    [
      'an expected year',
      'B.Pharm, Aravalli College of Pharmacy\n2023 - Present (expected June 2027)',
      'B.Pharm',
      'Aravalli College of Pharmacy',
      2027,
    ],
    [
      'a later diploma',
      'Diploma in Computer Applications, Deccan Institute, 2026\nB.A. Economics, Aravalli College, 2025',
      'B.A. Economics',
      'Aravalli College',
      2025,
    ],
    [
      'only school',
      'Class XII, Vaigai Junior College, 2024\nClass X, Konkan Public School, 2022',
      undefined,
      undefined,
      undefined,
    ],
  ])('is read from %s', async (_description, text, expectedDegree, expectedCollege, expectedYear) => {
    const { degree, college, gradYear } = await getSectionSuggestions('EDUCATION', text);

    expect([degree, college, gradYear]).toEqual([expectedDegree, expectedCollege, expectedYear]);
  });
});

describe('skills', () => {
  it.each([
    [
      'labelled lists',
      'Databases: MySQL, MongoDB\nOperating Systems - Linux, Kaverios',
      ['MySQL', 'MongoDB', 'Linux', 'Kaverios'],
    ],
    ['levels', 'Python (Advanced) | Docker (Beginner)', ['Python', 'Docker']],
    [
      'sentences',
      '• Hands-on work with AutoCAD and SolidWorks during research in my final year',
      ['AutoCAD', 'SolidWorks'],
    ],
  ])('are read from %s', async (_description, text, expected) => {
    expect((await getSectionSuggestions('SKILLS', text)).skills).toEqual(expected);
  });

  it('come from projects when there is no skills section', async () => {
    const { skills } = await getSectionSuggestions(
      'PROJECTS',
      'Built a canteen app with Flutter and Firebase after some research.',
    );

    expect(skills).toEqual(['Flutter', 'Firebase']);
  });
});
