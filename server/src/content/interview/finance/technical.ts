import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'finance.technical.financial_statements',
    name: 'Financial statements',
    difficulty: 1,
    juniorQuestion: 'What are the three main financial statements, and how do they link?',
    seniorQuestion: 'You have ten minutes with a company’s accounts. What do you look at, and why?',
    expectedPoints: [
      'Profit, position and cash flow',
      'Links between the statements',
      'Quality of earnings',
    ],
  },
  {
    id: 'finance.technical.accruals',
    name: 'Accruals',
    difficulty: 1,
    juniorQuestion: 'What is the difference between an accrual and a prepayment?',
    seniorQuestion: 'How do you review accruals and provisions for management bias?',
    expectedPoints: [
      'Recognition in the right period',
      'Effect on the balance sheet',
      'Supporting evidence',
    ],
  },
  {
    id: 'finance.technical.reconciliations',
    name: 'Reconciliations',
    difficulty: 1,
    juniorQuestion: 'The bank statement doesn’t match the ledger. What do you do?',
    seniorQuestion:
      'You inherit a balance sheet with years of unreconciled items. How do you clear it?',
    expectedPoints: ['Timing differences and errors', 'Tracing to source', 'Reviewed corrections'],
  },
  {
    id: 'finance.technical.profit_and_cash',
    name: 'Profit and cash',
    difficulty: 1,
    juniorQuestion: 'How can a profitable business run out of cash?',
    seniorQuestion: 'Profit is rising while operating cash flow falls. What do you investigate?',
    expectedPoints: ['Receivables, stock and payables', 'Non-cash items', 'Timing of payments'],
  },
  {
    id: 'finance.technical.financial_models',
    name: 'Financial models',
    difficulty: 1,
    juniorQuestion: 'How do you make sure that a spreadsheet is free of errors?',
    seniorQuestion: 'How do you review a model on which a major decision depends?',
    expectedPoints: ['Separate inputs and calculations', 'Built-in checks', 'Independent review'],
  },
  {
    id: 'finance.technical.depreciation',
    name: 'Depreciation',
    difficulty: 2,
    juniorQuestion: 'How does depreciation affect profit, the balance sheet and cash?',
    seniorQuestion:
      'How do you judge whether spending should be capitalised, and when an asset is impaired?',
    expectedPoints: ['Cost spread over useful life', 'Carrying amount', 'A non-cash charge'],
  },
  {
    id: 'finance.technical.variance_analysis',
    name: 'Variance analysis',
    difficulty: 2,
    juniorQuestion: 'Costs are ten per cent over budget. How do you find out why?',
    seniorQuestion:
      'Revenue is on plan but margin is three points down. How do you explain it to the board?',
    expectedPoints: ['Price, volume and mix', 'Timing versus lasting causes', 'Recommended action'],
  },
  {
    id: 'finance.technical.budgeting',
    name: 'Budgeting',
    difficulty: 2,
    juniorQuestion: 'How would you build next year’s budget for a small department?',
    seniorQuestion: 'How do you get honest forecasts from managers who pad their numbers?',
    expectedPoints: ['Business drivers', 'Challenged assumptions', 'Scenarios and review'],
  },
  {
    id: 'finance.technical.ratios',
    name: 'Ratios',
    difficulty: 2,
    juniorQuestion: 'Which ratios would you use to judge a company’s health?',
    seniorQuestion: 'How would you assess whether a company can carry more debt?',
    expectedPoints: [
      'Profitability and liquidity',
      'Gearing and interest cover',
      'Trends and peers',
    ],
  },
  {
    id: 'finance.technical.internal_controls',
    name: 'Internal controls',
    difficulty: 2,
    juniorQuestion: 'Why shouldn’t one person both set up and pay a supplier?',
    seniorQuestion: 'How do you design controls for a team too small to separate every duty?',
    expectedPoints: ['Fraud and error risk', 'Segregation of duties', 'Independent review'],
  },
  {
    id: 'finance.technical.working_capital',
    name: 'Working capital',
    difficulty: 2,
    juniorQuestion: 'How would you get customers to pay sooner?',
    seniorQuestion: 'How would you release cash from working capital without harming the business?',
    expectedPoints: ['Terms and collections', 'Stock and supplier days', 'Effect on relationships'],
  },
  {
    id: 'finance.technical.revenue_recognition',
    name: 'Revenue recognition',
    difficulty: 3,
    juniorQuestion: 'A customer pays in advance for a year’s service. When is it revenue?',
    seniorQuestion:
      'How do you recognise revenue on a contract with goods, services and a performance bonus?',
    expectedPoints: [
      'Performance obligations',
      'Recognition as they are met',
      'Deferred or uncertain amounts',
    ],
  },
  {
    id: 'finance.technical.investment_appraisal',
    name: 'Investment appraisal',
    difficulty: 3,
    juniorQuestion: 'How would you decide whether a new machine is worth buying?',
    seniorQuestion:
      'Net present value and internal rate of return rank two projects differently. What do you advise?',
    expectedPoints: [
      'Incremental cash flows',
      'Discounting at the cost of capital',
      'Net present value and sensitivity',
    ],
  },
  {
    id: 'finance.technical.valuation',
    name: 'Valuation',
    difficulty: 3,
    juniorQuestion: 'What are the main ways to value a company?',
    seniorQuestion:
      'Which assumptions in a discounted cash flow valuation do you challenge hardest?',
    expectedPoints: [
      'Cash flows and comparable multiples',
      'Discount rate and terminal value',
      'A range of outcomes',
    ],
  },
  {
    id: 'finance.technical.audit_and_materiality',
    name: 'Audit and materiality',
    difficulty: 3,
    juniorQuestion: 'What does materiality mean, and why does it matter?',
    seniorQuestion:
      'The auditors dispute a material judgement a week before signing. What do you do?',
    expectedPoints: ['Influence on users’ decisions', 'Size and nature', 'Documented evidence'],
  },
];
