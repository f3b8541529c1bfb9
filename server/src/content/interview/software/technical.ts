import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'software.technical.data_structures',
    name: 'Data structures',
    difficulty: 1,
    juniorQuestion: 'When would you use a hash map rather than an array?',
    seniorQuestion:
      'Tell me about a time the choice of data structure decided whether a system was fast enough.',
    expectedPoints: ['Access patterns', 'Time complexity', 'Memory and ordering trade-offs'],
  },
  {
    id: 'software.technical.testing',
    name: 'Testing',
    difficulty: 1,
    juniorQuestion: 'How would you decide which tests to write for a new function?',
    seniorQuestion:
      'How would you set the testing strategy for a large product with slow, flaky tests?',
    expectedPoints: [
      'Behaviour and edge cases',
      'The right level of test',
      'Fast, deterministic feedback',
    ],
  },
  {
    id: 'software.technical.debugging',
    name: 'Debugging',
    difficulty: 1,
    juniorQuestion: 'A user reports a bug that you can’t reproduce. What do you do?',
    seniorQuestion:
      'A fault hits one request in a thousand, only in production. How do you track it down?',
    expectedPoints: [
      'Evidence from logs and environment',
      'Testing hypotheses',
      'A regression test',
    ],
  },
  {
    id: 'software.technical.version_control',
    name: 'Version control',
    difficulty: 1,
    juniorQuestion: 'How do you use branches and commits when you work with other people?',
    seniorQuestion: 'Which branching model would you choose for fifty engineers, and why?',
    expectedPoints: [
      'Small, focused changes',
      'Frequent integration',
      'Review and automated checks',
    ],
  },
  {
    id: 'software.technical.web_requests',
    name: 'Web requests',
    difficulty: 1,
    juniorQuestion: 'What happens between typing an address in a browser and seeing the page?',
    seniorQuestion:
      'Users on another continent find your product slow. Where in the request path do you look?',
    expectedPoints: ['DNS, connection and TLS', 'Server processing', 'Transfer and rendering'],
  },
  {
    id: 'software.technical.api_design',
    name: 'API design',
    difficulty: 2,
    juniorQuestion: 'How would you design an API for creating and listing orders?',
    seniorQuestion: 'How do you evolve an API whose clients you cannot force to upgrade?',
    expectedPoints: ['A clear contract', 'Errors and pagination', 'Backward compatibility'],
  },
  {
    id: 'software.technical.databases',
    name: 'Databases',
    difficulty: 2,
    juniorQuestion: 'What is a database index, and what does it cost?',
    seniorQuestion:
      'A critical query has slowed as its table has grown. How do you fix it without downtime?',
    expectedPoints: ['Avoiding full scans', 'Write and storage cost', 'Reading the query plan'],
  },
  {
    id: 'software.technical.maintainable_code',
    name: 'Maintainable code',
    difficulty: 2,
    juniorQuestion: 'What makes code easy for the next person to change?',
    seniorQuestion: 'How do you decide which technical debt to repay, and make the case for it?',
    expectedPoints: [
      'Clear names and boundaries',
      'Tests that allow refactoring',
      'The cost of future change',
    ],
  },
  {
    id: 'software.technical.security',
    name: 'Security',
    difficulty: 2,
    juniorQuestion: 'How would you protect a sign-in form and the passwords behind it?',
    seniorQuestion: 'How would you threat-model a new service that holds personal data?',
    expectedPoints: [
      'Untrusted input',
      'Protecting credentials and data',
      'Least privilege and abuse limits',
    ],
  },
  {
    id: 'software.technical.performance',
    name: 'Performance',
    difficulty: 2,
    juniorQuestion: 'A screen takes five seconds to load. How would you speed it up?',
    seniorQuestion:
      'Median latency is fine, but the slowest one per cent has tripled. How do you investigate?',
    expectedPoints: ['Measuring first', 'Isolating the bottleneck', 'Verifying the gain'],
  },
  {
    id: 'software.technical.deployment',
    name: 'Deployment',
    difficulty: 2,
    juniorQuestion: 'What should happen between merging a change and users getting it?',
    seniorQuestion: 'How would you take a team from monthly releases to safe daily ones?',
    expectedPoints: ['Automated build and tests', 'Gradual rollout', 'Monitoring and rollback'],
  },
  {
    id: 'software.technical.concurrency',
    name: 'Concurrency',
    difficulty: 3,
    juniorQuestion: 'What is a race condition, and how would you prevent one?',
    seniorQuestion:
      'Two servers can update the same balance at once. Compare your options for keeping it correct.',
    expectedPoints: [
      'Shared mutable state',
      'Locks or atomic operations',
      'Contention and deadlock',
    ],
  },
  {
    id: 'software.technical.caching',
    name: 'Caching',
    difficulty: 3,
    juniorQuestion: 'When would you add a cache, and what can go wrong?',
    seniorQuestion: 'How do you keep a cache consistent, and survive a popular key expiring?',
    expectedPoints: [
      'Read patterns',
      'Expiry and invalidation',
      'Stale data and load on the source',
    ],
  },
  {
    id: 'software.technical.resilience',
    name: 'Resilience',
    difficulty: 3,
    juniorQuestion: 'Your code calls a service that sometimes fails. How do you handle that?',
    seniorQuestion: 'How do you stop one slow dependency from taking down a whole system?',
    expectedPoints: [
      'Timeouts',
      'Bounded retries with backoff',
      'Idempotency',
      'Graceful degradation',
    ],
  },
  {
    id: 'software.technical.architecture',
    name: 'Architecture',
    difficulty: 3,
    juniorQuestion: 'How would you split a growing application into parts?',
    seniorQuestion: 'When would you break up a monolith, and how would you do it safely?',
    expectedPoints: [
      'Cohesive boundaries',
      'Data ownership',
      'Incremental change',
      'Operational cost',
    ],
  },
];
