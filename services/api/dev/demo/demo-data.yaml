# Every company and person here is fictional. The first two companies are the recruiter test logins.
companies:
  - {
      name: Paylekha,
      sizeBand: 51-200,
      cities: [Bengaluru, Pune],
      about: 'Paylekha helps 40,000 kirana stores get paid on time.',
      roles: [backend, qa, dataIntern, support, accounts, frontend],
    }
  - {
      name: Nilgiri Stack,
      sizeBand: 11-50,
      cities: [Coimbatore],
      about: 'Nilgiri Stack builds booking software for clinics and labs.',
      roles: [frontend, fullStack],
    }
  - {
      name: Tarangi Labs,
      sizeBand: 51-200,
      cities: [Hyderabad],
      about: 'Tarangi Labs makes the software behind regional radio and podcast apps.',
      roles: [javaTrainee, android, devops, designer, qa, content],
    }
  - {
      name: Meghdhara,
      sizeBand: 11-50,
      cities: [Pune],
      about: 'Meghdhara turns weather data into sowing advice for farmers.',
      roles: [analyst, dataIntern, machineLearning, pythonIntern, fieldSales],
    }
  - {
      name: Kesarloop,
      sizeBand: 200+,
      cities: [Bengaluru, Gurugram],
      about: 'Kesarloop delivers groceries from neighbourhood shops in 30 cities.',
      roles: [qa, backend, analyst, operations, recruiter, marketing, android],
    }
  - {
      name: Vayunet,
      sizeBand: 200+,
      cities: [Chennai, Noida],
      about: 'Vayunet runs cloud and network services for colleges and hospitals.',
      roles: [cloudSupport, devops, javaTrainee, insideSales, support, pythonIntern],
    }
  - {
      name: Ankurbyte,
      sizeBand: 1-10,
      cities: [Kochi],
      about: 'Ankurbyte is a small studio that builds tools for non-profits.',
      roles: [pythonIntern, fullStack, designer, frontend],
    }
  - {
      name: Hisaab Ghar,
      sizeBand: 51-200,
      cities: [Ahmedabad, Mumbai],
      about: 'Hisaab Ghar keeps the books for 900 small manufacturers.',
      roles: [accounts, audit, finance, insideSales, humanResources, analyst],
    }
  - {
      name: Lohit Gearworks,
      sizeBand: 200+,
      cities: [Pune, Chennai],
      about: 'Lohit Gearworks makes gearboxes for tractors and electric buses.',
      roles: [mechanical, electrical, operations, humanResources, accounts, embedded],
    }
  - {
      name: Setubandh Infra,
      sizeBand: 200+,
      cities: [Mumbai, Lucknow],
      about: 'Setubandh Infra builds bridges, depots and water lines.',
      roles: [civil, electrical, finance, mechanical, recruiter],
    }
  - {
      name: Arogyapath,
      sizeBand: 200+,
      cities: [Hyderabad, Jaipur],
      about: 'Arogyapath runs 60 day-care clinics and pharmacies.',
      roles: [pharmacist, nurse, medicalCoder, support, humanResources, marketing],
    }
  - {
      name: Chitrakoot Learning,
      sizeBand: 51-200,
      cities: [Delhi, Indore],
      about: 'Chitrakoot Learning teaches school maths and science in six languages.',
      roles: [teacher, content, insideSales, frontend, designer],
    }
  - {
      name: Rasta Freight,
      sizeBand: 51-200,
      cities: [Gurugram, Kolkata],
      about: 'Rasta Freight finds return loads for truck owners.',
      roles: [operations, fieldSales, backend, analyst, support, devops],
    }
  - {
      name: Dhaaga Home,
      sizeBand: 11-50,
      cities: [Jaipur],
      about: 'Dhaaga Home sells handloom furnishings directly from weavers.',
      roles: [marketing, content, accounts, fullStack],
    }
  - {
      name: Suryakosh Energy,
      sizeBand: 51-200,
      cities: [Ahmedabad, Bengaluru],
      about: 'Suryakosh Energy installs and monitors rooftop solar plants.',
      roles: [electrical, embedded, fieldSales, machineLearning, finance, javaTrainee],
    }

# `salary` is the typical minimum in rupees: per month for an internship, per year otherwise.
roles:
  backend:
    {
      titles: [Junior Backend Engineer, Software Engineer (Java), Graduate API Developer],
      type: full-time,
      salary: 450000,
      skills: [Java, SQL, REST APIs, Git, Docker],
      duties: "Build the APIs behind our apps. You'll pair with a senior engineer for six months and ship in your first fortnight.",
      openTo: 'B.Tech, B.E. and MCA',
    }
  javaTrainee:
    {
      titles: [Java Developer Trainee, Associate Java Developer, Graduate Engineer Trainee (Java)],
      type: full-time,
      salary: 400000,
      skills: [Java, Spring Boot, SQL, Data Structures],
      duties: 'Start with eight weeks of paid training, then join a team that maintains our Spring Boot services.',
      openTo: 'B.Tech, BCA and MCA',
    }
  frontend:
    {
      titles: [Graduate React Developer, Junior Frontend Developer, UI Developer Trainee],
      type: full-time,
      salary: 400000,
      remote: true,
      skills: [React, JavaScript, CSS, Git],
      duties: 'Turn designs into fast, accessible screens that work on low-end phones. Every change gets a friendly code review.',
      openTo: 'any degree, with a project to show',
    }
  fullStack:
    {
      titles: [Full Stack Developer, Junior Web Developer, Graduate Product Engineer],
      type: full-time,
      salary: 500000,
      skills: [Node.js, React, PostgreSQL, TypeScript],
      duties: 'Own small features from the database to the screen, and talk to the people who use them.',
      openTo: 'B.Tech, BCA and B.Sc',
    }
  android:
    {
      titles: [Android Developer Intern],
      type: internship,
      salary: 20000,
      skills: [Kotlin, Android, Java, Git],
      duties: 'Spend six months fixing bugs and building screens in our Android app. Most interns get a full-time offer.',
      openTo: 'final-year B.Tech and MCA',
    }
  pythonIntern:
    {
      titles: [Python Developer Intern, Backend Intern (Python), Django Intern],
      type: internship,
      salary: 15000,
      remote: true,
      skills: [Python, Django, SQL, Git],
      duties: 'Write scripts and small web services, with tests, alongside a mentor who meets you daily.',
      openTo: 'B.Tech, BCA and B.Sc',
    }
  qa:
    {
      titles: [Associate QA Engineer, Software Test Engineer, QA Automation Trainee],
      type: full-time,
      salary: 350000,
      skills: [Manual Testing, Selenium, Java, SQL],
      duties: 'Test each release as a customer would, write clear bug reports, and automate the checks you repeat.',
      openTo: 'B.Tech, BCA and MCA',
    }
  devops:
    {
      titles: [DevOps Trainee, Junior Cloud Engineer, Associate DevOps Engineer],
      type: full-time,
      salary: 450000,
      skills: [Linux, Docker, Git, AWS, CI/CD],
      duties: "Look after build pipelines and dashboards. You'll shadow the on-call engineer before you take a shift.",
      openTo: 'B.Tech and MCA',
    }
  cloudSupport:
    {
      titles: [Cloud Support Associate],
      type: full-time,
      salary: 350000,
      skills: [Linux, AWS, Networking, SQL],
      duties: "Diagnose customers' server and network problems. We pay for your first cloud certification.",
      openTo: 'B.Tech, BCA and B.Sc',
    }
  embedded:
    {
      titles: [Embedded Engineer Trainee],
      type: full-time,
      salary: 400000,
      skills: [C, Embedded Systems, Microcontrollers, Python],
      duties: 'Write and test firmware for our sensors, on the bench and at customer sites.',
      openTo: 'B.Tech in Electronics or Electrical',
    }
  analyst:
    {
      titles: [Junior Data Analyst, Business Analyst Trainee, Reporting Analyst],
      type: full-time,
      salary: 420000,
      skills: [SQL, Excel, Power BI, Python],
      duties: 'Answer business questions with SQL, and build the dashboards that our teams open every morning.',
      openTo: 'any degree with statistics or maths',
    }
  dataIntern:
    {
      titles: [Data Science Intern],
      type: internship,
      salary: 18000,
      remote: true,
      skills: [Python, Pandas, SQL, Statistics],
      duties: 'Clean real data, test one idea a fortnight, and present what you found in plain words.',
      openTo: 'B.Tech, B.Sc and M.Sc',
    }
  machineLearning:
    {
      titles: [Associate ML Engineer],
      type: full-time,
      salary: 650000,
      skills: [Python, Machine Learning, scikit-learn, SQL],
      duties: 'Train and monitor forecasting models, and measure whether they beat the simple rule they replace.',
      openTo: 'B.Tech and M.Sc',
    }
  designer:
    {
      titles: [Junior Product Designer],
      type: contract,
      salary: 400000,
      remote: true,
      skills: [Figma, UI Design, User Research],
      duties: 'Interview users, sketch flows and hand over designs, on a 12-month contract.',
      openTo: 'any degree, with a portfolio',
    }
  accounts:
    {
      titles: [Accounts Executive, Junior Accountant, Accounts Assistant],
      type: full-time,
      salary: 280000,
      skills: [Tally, GST, Excel, Accounting],
      duties: 'Record invoices, reconcile bank statements and prepare monthly GST returns with our accountant.',
      openTo: 'B.Com and M.Com',
    }
  audit:
    {
      titles: [Audit Assistant],
      type: full-time,
      salary: 300000,
      skills: [Auditing, Accounting, Excel, Taxation],
      duties: 'Visit clients with a chartered accountant, check their vouchers and draft audit notes.',
      openTo: 'B.Com and CA Inter',
    }
  finance:
    {
      titles: [Finance Analyst Trainee],
      type: full-time,
      salary: 420000,
      skills: [Financial Analysis, Excel, Accounting],
      duties: "Compare each project's spending with its budget, and explain the gaps to its manager.",
      openTo: 'B.Com, BBA and MBA',
    }
  insideSales:
    {
      titles: [Inside Sales Associate],
      type: full-time,
      salary: 320000,
      skills: [Sales, Lead Generation, CRM, Communication],
      duties: 'Call people who asked for a demo and help them choose. Incentives are paid on top of the salary.',
      openTo: 'any degree',
    }
  fieldSales:
    {
      titles: [Business Development Executive],
      type: full-time,
      salary: 300000,
      skills: [Sales, Negotiation, Business Development],
      duties: 'Meet customers in your district and sign them up. Travel is paid, and the local language is a plus.',
      openTo: 'any degree',
    }
  marketing:
    {
      titles: [Digital Marketing Intern],
      type: internship,
      salary: 12000,
      skills: [Digital Marketing, SEO, Social Media Marketing, Canva],
      duties: 'Plan posts, run small ad campaigns and report what each rupee brought in.',
      openTo: 'any degree',
    }
  content:
    {
      titles: [Content Writer],
      type: contract,
      salary: 300000,
      remote: true,
      skills: [Content Writing, SEO, Editing],
      duties: 'Write guides and product pages in clear English. A second Indian language helps.',
      openTo: 'any degree, with two writing samples',
    }
  humanResources:
    {
      titles: [HR Executive],
      type: full-time,
      salary: 300000,
      skills: [Onboarding, Payroll, Excel, Recruitment],
      duties: 'Welcome new joiners, keep attendance and payroll records, and answer staff questions.',
      openTo: 'BBA and MBA',
    }
  recruiter:
    {
      titles: [Talent Acquisition Intern],
      type: internship,
      salary: 14000,
      skills: [Recruitment, Sourcing, Communication],
      duties: 'Screen applications, schedule interviews and make sure that every candidate hears back.',
      openTo: 'BBA, MBA and BA',
    }
  support:
    {
      titles: [Customer Support Associate],
      type: full-time,
      salary: 260000,
      skills: [Customer Service, Communication, CRM],
      duties: 'Help customers by phone and chat, in day shifts, five days a week.',
      openTo: 'any degree',
    }
  operations:
    {
      titles: [Operations Trainee],
      type: full-time,
      salary: 320000,
      skills: [Excel, Supply Chain, Inventory Management],
      duties: 'Track stock and deliveries, find where orders get delayed, and fix one cause a month.',
      openTo: 'BBA, B.Com and B.Tech',
    }
  mechanical:
    {
      titles: [Graduate Mechanical Engineer],
      type: full-time,
      salary: 380000,
      skills: [AutoCAD, SolidWorks, Quality Control],
      duties: 'Rotate through design, production and quality in your first year.',
      openTo: 'B.Tech and diploma in Mechanical',
    }
  electrical:
    {
      titles: [Electrical Engineer Trainee],
      type: full-time,
      salary: 340000,
      skills: [AutoCAD, PLC, Electrical Design],
      duties: 'Draw panel layouts, and test and commission them on site with a senior engineer.',
      openTo: 'B.Tech and diploma in Electrical',
    }
  civil:
    {
      titles: [Junior Site Engineer],
      type: full-time,
      salary: 320000,
      skills: [AutoCAD, Surveying, Estimation],
      duties: 'Check work against drawings, measure quantities and keep the site diary. Housing is provided.',
      openTo: 'B.Tech and diploma in Civil',
    }
  pharmacist:
    {
      titles: [Pharmacist],
      type: full-time,
      salary: 280000,
      skills: [Pharmacology, Inventory Management, Patient Care],
      duties: "Dispense prescriptions, counsel patients and manage the pharmacy's stock.",
      openTo: 'B.Pharm and D.Pharm, with registration',
    }
  nurse:
    {
      titles: [Staff Nurse],
      type: full-time,
      salary: 300000,
      skills: [Nursing, Patient Care, First Aid],
      duties: 'Care for day-surgery patients, after a month of supervised induction.',
      openTo: 'B.Sc Nursing and GNM',
    }
  medicalCoder:
    {
      titles: [Medical Coding Trainee],
      type: full-time,
      salary: 270000,
      skills: [Medical Coding, Anatomy, Excel],
      duties: 'Read case notes and assign diagnosis codes for insurance claims.',
      openTo: 'life science and pharmacy degrees',
    }
  teacher:
    {
      titles: [Online Maths Teacher],
      type: contract,
      salary: 360000,
      remote: true,
      skills: [Teaching, Mathematics, Communication],
      duties: 'Teach live evening classes of 20 students from Classes 8 to 10.',
      openTo: 'B.Sc, B.Tech and B.Ed',
    }

# A candidate has most of the skills of one or two roles from their field.
fields:
  - {
      weight: 5,
      degrees: [B.Tech Computer Science, B.E. Information Technology, MCA, BCA],
      roles: [backend, javaTrainee, qa, android],
      tracks: [java, python, devops],
      bio: 'I built a library management API for my college, and I enjoy tracking down bugs.',
    }
  - {
      weight: 3,
      degrees: [B.Tech Computer Science, BCA, B.Sc Computer Science],
      roles: [frontend, fullStack, designer],
      tracks: [react, java],
      bio: 'I made the website for our college fest, which 3,000 students used to register.',
    }
  - {
      weight: 3,
      degrees: [B.Sc Statistics, M.Sc Data Science, B.Tech Computer Science],
      roles: [analyst, dataIntern, machineLearning, pythonIntern],
      tracks: [python, datascience],
      bio: 'My final project forecast onion prices from five years of mandi data.',
    }
  - {
      weight: 2,
      degrees: [B.Tech Electronics, B.E. Information Technology],
      roles: [devops, cloudSupport, embedded],
      tracks: [devops, python],
      bio: "I looked after the Linux servers in our department's lab for two years.",
    }
  - {
      weight: 2,
      degrees: [B.Com, M.Com, BBA],
      roles: [accounts, audit, finance, operations],
      tracks: [],
      bio: "I have kept the accounts of my family's shop since my first year.",
    }
  - {
      weight: 2,
      degrees: [BBA, MBA, BA English],
      roles: [insideSales, marketing, humanResources, content, support],
      tracks: [],
      bio: 'I raised sponsorship for our college fest and ran its social media.',
    }
  - {
      weight: 1,
      degrees: [B.Tech Mechanical Engineering],
      roles: [mechanical, operations],
      tracks: [python],
      bio: 'I designed the chassis for our student go-kart team.',
    }
  - {
      weight: 1,
      degrees: [B.Pharm],
      roles: [pharmacist, medicalCoder],
      tracks: [],
      bio: "I trained for six months in a district hospital's pharmacy.",
    }

firstNames:
  [
    Farhan,
    Ishita,
    Karthik,
    Pooja,
    Tenzin,
    Nikhil,
    Sana,
    Diya,
    Harpreet,
    Lakshmi,
    Arnab,
    Neha,
    Sneha,
    Imran,
    Rahul,
    Tanvi,
    Joel,
    Meera,
    Aditya,
    Zoya,
    Vikram,
    Kavya,
    Manish,
    Ritu,
    Siddharth,
    Anjali,
    Yash,
    Divya,
    Abhay,
    Fatima,
    Gaurav,
  ]
lastNames:
  [
    Sheikh,
    Bose,
    Gowda,
    Yadav,
    Pawar,
    Khan,
    Patel,
    Singh,
    Menon,
    Das,
    Joshi,
    Gupta,
    Malik,
    Kulkarni,
    Shah,
    Thomas,
    Nair,
    Reddy,
    "D'Souza",
    Verma,
    Banerjee,
    Pillai,
    Chauhan,
  ]
cities:
  [
    Bengaluru,
    Bengaluru,
    Pune,
    Hyderabad,
    Chennai,
    Mumbai,
    Delhi,
    Kochi,
    Jaipur,
    Indore,
    Kolkata,
    Mysuru,
    Ahmedabad,
    Lucknow,
  ]
colleges:
  [
    Kaveri Ridge Institute,
    Sahyadri Crest College,
    Narmada Bank University,
    Godavari Gate College,
    Aravalli Heights University,
    Malabar Bay College,
  ]
coverNotes:
  - My final-year project used the same skills, and I would be glad to walk you through it. I can join at once.
  - I have followed your work for a while and would like to learn from your team. I am happy to relocate.
  - I have been practising every evening since I graduated, and my test scores are on my profile.
