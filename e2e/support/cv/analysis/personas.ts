export type PersonaJob = {
  title: string;
  company: string;
  location: string;
  start: string;
  end: string;
  bullets: string[];
};

export type Persona = {
  name: string;
  headline: string;
  email: string;
  phone: string;
  summary: string;
  jobs: PersonaJob[];
  qualification: string;
  institution: string;
  skills: string[];
};

function buildJob(header: string, ...bullets: string[]): PersonaJob {
  const [title = '', company = '', location = '', start = '', end = ''] = header.split(' | ');
  return { title, company, location, start, end, bullets };
}

export const PERSONAS: Persona[] = [
  {
    name: 'Grace Mensah',
    headline: 'Registered Nurse',
    email: 'g.mensah@example.com',
    phone: '07700 900456',
    summary:
      'Registered nurse with seven years in acute medicine, who keeps calm on a busy ward and enjoys teaching newly qualified colleagues.',
    jobs: [
      buildJob(
        'Senior Staff Nurse | Eastfield Royal Infirmary | Harrogate | March 2021 | Present',
        'Coordinated care for 28 patients a shift and led the morning safety huddle with doctors, pharmacists and therapists.',
        'Reduced falls by 30% with hourly checks.',
      ),
      buildJob(
        'Staff Nurse | Eastfield Royal Infirmary | Harrogate | September 2018 | February 2021',
        'Gave intravenous medication and wrote care plans for patients after surgery.',
        'Mentored six students.',
      ),
      buildJob(
        'Healthcare Assistant | Willow Court | Ripon | June 2015 | August 2018',
        'Supported residents with dementia at mealtimes and through the night.',
      ),
    ],
    qualification: 'BSc Adult Nursing',
    institution: 'University of York',
    skills: ['Venepuncture', 'Wound care', 'Triage', 'Safeguarding', 'Infection control'],
  },
  {
    name: 'Tomás O’Brien',
    headline: 'Secondary Science Teacher',
    email: 'tobrien@example.org',
    phone: '+353 20 912 3456',
    summary:
      'Science teacher who builds lessons around practical work and has raised results in mixed-ability classes.',
    jobs: [
      buildJob(
        'Head of Science | Glenmore Community School | Galway, Ireland | 09/2019 | 06/2025',
        'Led a department of nine teachers and two technicians through a change of curriculum and a full inspection',
        'Raised the pass rate from 61% to 78%',
      ),
      buildJob(
        'Teacher of Physics | St Brendan’s | Cork, Ireland | 09/2014 | 08/2019',
        'Taught five classes a year',
        'Started a robotics club that reached the national final',
      ),
    ],
    qualification: 'Master of Education',
    institution: 'Trinity College Dublin',
    skills: ['Lesson planning', 'Assessment', 'Behaviour management', 'Laboratory safety'],
  },
  {
    name: 'Nguyễn Thị Ánh',
    headline: 'Economics Student',
    email: 'anh.nguyen@example.com',
    phone: '(415) 555-0134',
    summary: 'Second-year economics student looking for a summer internship in research or policy.',
    jobs: [
      buildJob(
        'Barista | Blue Door Coffee | Oakland, CA | Jan 2024 | Present',
        'Served about 150 customers a shift',
        'Trained four new starters',
      ),
      buildJob(
        'Volunteer Tutor | Reading Partners | Berkeley, CA | Sep 2022 | May 2023',
        'Read with two pupils every week, both of whom moved up a level',
      ),
    ],
    qualification: 'B.A. Economics',
    institution: 'Bayview State University',
    skills: ['Excel', 'Stata', 'Survey design', 'Public speaking'],
  },
  {
    name: 'Priya Raghunathan',
    headline: 'Backend Engineer',
    email: 'priya.r@example.dev',
    phone: '+91 98765 43210',
    summary:
      'Backend engineer who has run payment systems at scale and likes to leave code simpler than she found it.',
    jobs: [
      buildJob(
        'Software Engineer II | Zephyr | Bengaluru | 2022 | Present',
        'Moved settlement from nightly batches to a Kafka stream, which cut the delay for merchants from nine hours to four minutes.',
        'Wrote the on-call handbook.',
      ),
      buildJob(
        'Software Engineer | Tailspin Technologies Pvt Ltd | Mysuru | 2019 | 2022',
        'Built REST services in Java and Node.js for 2 million daily requests.',
      ),
      buildJob(
        'Quality Assurance | Fabrikam | Chennai | 2018 | 2019',
        'Automated 300 regression cases.',
      ),
    ],
    qualification: 'B.Tech Computer Science',
    institution: 'Kaveri Institute of Technology',
    skills: ['Java', 'Node.js', 'C++', 'PostgreSQL', 'Kafka', 'Kubernetes'],
  },
];
