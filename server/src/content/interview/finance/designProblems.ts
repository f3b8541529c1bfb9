import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'finance.month_end_close',
    title: 'Month-end close',
    juniorStatement: 'Design the month-end close for a small wholesale business.',
    seniorStatement: 'Design a five-day close for a group of eight companies.',
    constraints: [
      'The close now takes twelve working days.',
      'Most reconciliations are in spreadsheets.',
      'Supplier invoices often arrive late.',
      'No extra staff are available.',
    ],
    stages: {
      requirements: [
        {
          name: 'Close outputs',
          juniorQuestion: 'What must the close produce, and for whom?',
          seniorQuestion: 'What would you establish before promising a faster close?',
          expectedPoints: [
            'Reports and their users',
            'Accuracy and deadline',
            'Current bottlenecks',
          ],
        },
        {
          name: 'Close inputs',
          juniorQuestion: 'What information do you need from other departments?',
          seniorQuestion: 'How would you set materiality thresholds for the close?',
          expectedPoints: ['Key balances', 'Owners and cut-offs', 'Effort in proportion to risk'],
        },
      ],
      design: [
        {
          name: 'Close timetable',
          juniorQuestion: 'Take me through the close in order.',
          seniorQuestion: 'Outline the group timetable and its critical path.',
          expectedPoints: [
            'Subledgers first',
            'Adjustments and reconciliations',
            'Review and reporting',
          ],
        },
        {
          name: 'Close ownership',
          juniorQuestion: 'How would you track who has done what?',
          seniorQuestion: 'Which work would you move out of the closing week?',
          expectedPoints: ['A shared checklist', 'Preparer and reviewer', 'Work done in advance'],
        },
      ],
      detail: [
        {
          name: 'Cut-off',
          juniorQuestion: 'Goods have arrived but the invoice has not. What do you record?',
          seniorQuestion: 'How would you make cut-off and intercompany balances reliable?',
          expectedPoints: ['Accruing from evidence', 'The correct period', 'Matching and clearing'],
        },
        {
          name: 'Journal review',
          juniorQuestion: 'How would you check a journal before posting it?',
          seniorQuestion: 'Which controls would you put over manual journals?',
          expectedPoints: ['Supporting documents', 'Independent approval', 'An audit trail'],
        },
      ],
      scale: [
        {
          name: 'Close growth',
          juniorQuestion: 'Transactions double. How do you keep the deadline?',
          seniorQuestion: 'The group buys three overseas companies. How does the close adapt?',
          expectedPoints: ['Standard processes', 'Automation', 'A common chart of accounts'],
        },
        {
          name: 'Close automation',
          juniorQuestion: 'Which task would you automate first?',
          seniorQuestion: 'How would you change ledger systems without missing a close?',
          expectedPoints: ['Volume and risk', 'Parallel running', 'Reconciled results'],
        },
      ],
      failure: [
        {
          name: 'Late error',
          juniorQuestion: 'You find a large error after the report has gone out. What do you do?',
          seniorQuestion: 'A material error spans several reported periods. How do you handle it?',
          expectedPoints: ['Quantifying it', 'Prompt escalation', 'Correction and root cause'],
        },
        {
          name: 'Key absence',
          juniorQuestion: 'The only person who knows one task is ill. What happens?',
          seniorQuestion: 'The ledger is unavailable on day two. What is the contingency?',
          expectedPoints: ['Documented procedures', 'Cover and priorities', 'Telling report users'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'finance.supplier_payments',
    title: 'Supplier payments',
    juniorStatement: 'Design how a growing company approves and pays supplier invoices.',
    seniorStatement: 'Design the purchase-to-pay process and its controls for a multi-site group.',
    constraints: [
      'There are 3,000 invoices a month.',
      'A third have no purchase order.',
      'Terms are thirty days.',
      'Two duplicates were paid last quarter.',
    ],
    stages: {
      requirements: [
        {
          name: 'Payment goals',
          juniorQuestion: 'What must a good payment process achieve?',
          seniorQuestion: 'Which risks and objectives would shape purchase-to-pay?',
          expectedPoints: ['Valid, accurate payments', 'Timeliness', 'Fraud prevention'],
        },
        {
          name: 'Current process',
          juniorQuestion: 'What would you ask about how invoices are handled today?',
          seniorQuestion:
            'How would you baseline the cost and control gaps of the present process?',
          expectedPoints: ['Volumes and exceptions', 'People involved', 'Errors and delays'],
        },
      ],
      design: [
        {
          name: 'Invoice flow',
          juniorQuestion: 'Follow a purchase from request to payment.',
          seniorQuestion: 'Outline the process, showing where duties are separated.',
          expectedPoints: [
            'Approval before ordering',
            'Evidence of receipt',
            'Separate payment release',
          ],
        },
        {
          name: 'Approval limits',
          juniorQuestion: 'Who should approve what?',
          seniorQuestion: 'How would you design delegated authority across the group?',
          expectedPoints: ['Limits by value', 'Budget ownership', 'No self-approval'],
        },
      ],
      detail: [
        {
          name: 'Invoice matching',
          juniorQuestion: 'An invoice doesn’t match the order. What happens?',
          seniorQuestion: 'How would you set matching tolerances and handle exceptions?',
          expectedPoints: [
            'Order, receipt and invoice',
            'A hold and an owner',
            'Sensible tolerances',
          ],
        },
        {
          name: 'Bank details',
          juniorQuestion: 'A supplier emails new bank details. What do you do?',
          seniorQuestion: 'How would you protect the supplier master data?',
          expectedPoints: ['A call to a known number', 'Dual approval', 'A change log'],
        },
      ],
      scale: [
        {
          name: 'Invoice volume',
          juniorQuestion: 'Invoices triple. What do you change?',
          seniorQuestion: 'What would you centralise or automate at ten times the volume?',
          expectedPoints: ['Electronic capture', 'Automatic matching', 'Attention on exceptions'],
        },
        {
          name: 'Small purchases',
          juniorQuestion: 'How would you handle many very small purchases?',
          seniorQuestion: 'How would you extend the process to foreign currencies and tax regimes?',
          expectedPoints: ['Proportionate controls', 'Clear policy', 'Regular reconciliation'],
        },
      ],
      failure: [
        {
          name: 'Wrong payment',
          juniorQuestion: 'You discover that an invoice was paid twice. What do you do?',
          seniorQuestion:
            'A large payment has gone to a fraudster. What do you do in the first hour?',
          expectedPoints: ['Immediate recovery steps', 'Escalation', 'Closing the control gap'],
        },
        {
          name: 'Urgent payment',
          juniorQuestion: 'A manager wants a payment made now, without approval. What do you say?',
          seniorQuestion: 'Directors routinely override the controls. How do you respond?',
          expectedPoints: [
            'Verifying the request',
            'A controlled urgent route',
            'Reporting exceptions',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'finance.cash_forecasting',
    title: 'Cash forecasting',
    juniorStatement: 'Design a thirteen-week cash forecast for a seasonal retailer.',
    seniorStatement:
      'Design cash forecasting and liquidity management for a seasonal retail group.',
    constraints: [
      'Two fifths of sales fall in November and December.',
      'Stock is paid for three months earlier.',
      'The overdraft limit is two million pounds.',
      'Loan covenants are tested quarterly.',
    ],
    stages: {
      requirements: [
        {
          name: 'Forecast purpose',
          juniorQuestion: 'Which decisions will the cash forecast support?',
          seniorQuestion: 'Which horizons and accuracy do the board and lenders need?',
          expectedPoints: ['Funding needs', 'Time horizon', 'Minimum headroom'],
        },
        {
          name: 'Forecast inputs',
          juniorQuestion: 'What information would you gather, and from whom?',
          seniorQuestion: 'How would you make business units accountable for their inputs?',
          expectedPoints: ['Receipts and payments', 'Named sources', 'Regular updates'],
        },
      ],
      design: [
        {
          name: 'Forecast structure',
          juniorQuestion: 'Take me through the layout of your forecast.',
          seniorQuestion: 'How would you link the short-term forecast to the annual plan?',
          expectedPoints: ['Opening cash and movements', 'Weekly timing', 'Reconciliation'],
        },
        {
          name: 'Forecast cycle',
          juniorQuestion: 'How would you keep it up to date?',
          seniorQuestion: 'How would you govern the weekly cash cycle?',
          expectedPoints: ['A rolling forecast', 'Actuals against forecast', 'Owned actions'],
        },
      ],
      detail: [
        {
          name: 'Receipts',
          juniorQuestion: 'How would you estimate the cash coming in?',
          seniorQuestion: 'How would you model peak trading and its uncertainty?',
          expectedPoints: ['Seasonal history', 'Settlement delays and refunds', 'Ranges'],
        },
        {
          name: 'Scenarios',
          juniorQuestion: 'How would you show the effect of a poor Christmas?',
          seniorQuestion: 'How would you stress-test covenant headroom?',
          expectedPoints: ['Key drivers', 'A severe but plausible case', 'Triggers for action'],
        },
      ],
      scale: [
        {
          name: 'More shops',
          juniorQuestion: 'The business opens ten shops. What changes in the forecast?',
          seniorQuestion: 'How would you manage cash across countries and currencies?',
          expectedPoints: [
            'Investment and working capital',
            'Consolidated visibility',
            'Funding and exposure',
          ],
        },
        {
          name: 'Forecast effort',
          juniorQuestion: 'Updating takes two days a week. How do you shorten that?',
          seniorQuestion: 'When would you replace spreadsheets with a treasury system?',
          expectedPoints: ['Automated feeds', 'Focus on material items', 'Cost against control'],
        },
      ],
      failure: [
        {
          name: 'Cash shortfall',
          juniorQuestion: 'The forecast shows cash running out in six weeks. What do you do?',
          seniorQuestion: 'You expect to breach a covenant next quarter. What do you do?',
          expectedPoints: [
            'Verifying and escalating',
            'Ranked cash actions',
            'Early talks with lenders',
          ],
        },
        {
          name: 'Forecast miss',
          juniorQuestion: 'Last week’s forecast was badly wrong. How do you respond?',
          seniorQuestion: 'The board has lost faith in the forecast. How do you rebuild it?',
          expectedPoints: ['Variance by cause', 'Correcting bias', 'Tracking accuracy'],
        },
      ],
    },
  }),
];
