import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'software.link_shortener',
    title: 'Link shortener',
    juniorStatement:
      'Design a service that turns long links into short ones and redirects visitors.',
    seniorStatement:
      'Design a global link-shortening platform with custom names and click analytics.',
    constraints: [
      'One million new links a day.',
      'A hundred reads for each write.',
      'Redirects should take under 100 milliseconds.',
      'Links last five years.',
    ],
    stages: {
      requirements: [
        {
          name: 'Scope',
          juniorQuestion: 'What must the link service do, and what would you ask before starting?',
          seniorQuestion:
            'Which requirements will drive this architecture, and what would you leave out?',
          expectedPoints: ['Create and redirect', 'Read-heavy traffic', 'Latency and availability'],
        },
        {
          name: 'Estimates',
          juniorQuestion: 'Roughly how many links would you need to store?',
          seniorQuestion: 'Estimate peak traffic and five years of storage.',
          expectedPoints: ['Stated assumptions', 'Sound arithmetic', 'Effect on the design'],
        },
      ],
      design: [
        {
          name: 'Components',
          juniorQuestion: 'Describe the main parts, and follow one click through them.',
          seniorQuestion: 'Outline the architecture, separating redirects from analytics.',
          expectedPoints: ['Stateless servers', 'Lookup by key', 'An HTTP redirect'],
        },
        {
          name: 'Data model',
          juniorQuestion: 'What would you store for each link?',
          seniorQuestion: 'Which data store would you choose for links, and why?',
          expectedPoints: [
            'Code as the key',
            'Target, owner and expiry',
            'Fit with access patterns',
          ],
        },
      ],
      detail: [
        {
          name: 'Short codes',
          juniorQuestion: 'How would you generate a unique short code?',
          seniorQuestion: 'How do several regions generate unique codes that are hard to guess?',
          expectedPoints: [
            'A large enough key space',
            'Collision handling',
            'Random versus sequential',
          ],
        },
        {
          name: 'Click counts',
          juniorQuestion: 'How would you count clicks on a link?',
          seniorQuestion: 'How do you count clicks without slowing redirects?',
          expectedPoints: [
            'Recording events',
            'Asynchronous aggregation',
            'Effect of cached redirects',
          ],
        },
      ],
      scale: [
        {
          name: 'Popular links',
          juniorQuestion: 'One link goes viral. What struggles first?',
          seniorQuestion: 'One link takes half of all global traffic. How do you serve it?',
          expectedPoints: ['Caching', 'Load balancing', 'Hot keys'],
        },
        {
          name: 'Data growth',
          juniorQuestion: 'The links no longer fit in one database. What now?',
          seniorQuestion: 'How would you repartition the links while serving traffic?',
          expectedPoints: ['Partitioning by code', 'Even distribution', 'Safe migration'],
        },
      ],
      failure: [
        {
          name: 'Outage',
          juniorQuestion: 'The database goes down. What do visitors see?',
          seniorQuestion: 'A region fails. What keeps working, and what could be lost?',
          expectedPoints: ['Replicas and failover', 'Serving from cache', 'Replication lag'],
        },
        {
          name: 'Abuse',
          juniorQuestion: 'Someone shortens links to a scam. What do you do?',
          seniorQuestion: 'How do you remove a malicious link worldwide within a minute?',
          expectedPoints: ['Detection and reports', 'Cache invalidation', 'Rate limits'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'software.chat_service',
    title: 'Chat service',
    juniorStatement: 'Design a messaging app in which two people can chat.',
    seniorStatement: 'Design a messaging platform with groups and several devices per user.',
    constraints: [
      'Ten million daily users send forty messages each.',
      'Groups hold up to 500 people.',
      'Delivery should take under a second.',
      'Accepted messages must not be lost.',
    ],
    stages: {
      requirements: [
        {
          name: 'Scope',
          juniorQuestion: 'Which chat features are essential, and what would you clarify?',
          seniorQuestion: 'Which delivery and ordering guarantees would you promise?',
          expectedPoints: ['Sending and history', 'Offline recipients', 'Latency and durability'],
        },
        {
          name: 'Estimates',
          juniorQuestion: 'How would you estimate the number of messages each second?',
          seniorQuestion: 'Estimate concurrent connections and daily storage.',
          expectedPoints: ['Stated assumptions', 'Peak versus average', 'Effect on the design'],
        },
      ],
      design: [
        {
          name: 'Message flow',
          juniorQuestion: 'Follow a message from one phone to another.',
          seniorQuestion: 'Outline the services that accept, store and route a message.',
          expectedPoints: [
            'Persistent connections',
            'Storing before acknowledging',
            'Push for offline users',
          ],
        },
        {
          name: 'Message storage',
          juniorQuestion: 'How would you store conversations?',
          seniorQuestion: 'How would you partition years of message history?',
          expectedPoints: ['Keyed by conversation', 'Ordered messages', 'Paginated reads'],
        },
      ],
      detail: [
        {
          name: 'Ordering',
          juniorQuestion: 'How do you show messages in the right order?',
          seniorQuestion: 'How do three devices agree on order after being offline?',
          expectedPoints: [
            'Per-conversation sequence numbers',
            'Unreliable device clocks',
            'Sync from a cursor',
          ],
        },
        {
          name: 'Receipts',
          juniorQuestion: 'How would read receipts work?',
          seniorQuestion: 'How do you keep receipts and presence cheap in large groups?',
          expectedPoints: ['Acknowledgements', 'Last-read position', 'Batched updates'],
        },
      ],
      scale: [
        {
          name: 'Connections',
          juniorQuestion: 'One server can’t hold all the users. What changes?',
          seniorQuestion: 'How do you route between millions of connections?',
          expectedPoints: ['Several gateways', 'A session registry', 'Messaging between servers'],
        },
        {
          name: 'Groups',
          juniorQuestion: 'What changes when you add group chats?',
          seniorQuestion: 'Would you fan out group messages on write or on read?',
          expectedPoints: ['Membership', 'Fan-out cost', 'Effect of group size'],
        },
      ],
      failure: [
        {
          name: 'Lost connection',
          juniorQuestion: 'The signal drops just after someone taps send. What happens?',
          seniorQuestion:
            'A gateway dies with messages in flight. How do you avoid loss and duplicates?',
          expectedPoints: ['Local queue and retry', 'Client message ids', 'Deduplication'],
        },
        {
          name: 'Recovery',
          juniorQuestion: 'How would you know that messages were being delayed?',
          seniorQuestion: 'A million clients reconnect at once. How do you recover?',
          expectedPoints: [
            'Delivery metrics',
            'Backoff with jitter',
            'Protecting overloaded services',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'software.ticket_booking',
    title: 'Ticket booking',
    juniorStatement: 'Design a website where people choose and pay for seats at a concert.',
    seniorStatement: 'Design a ticketing platform for stadium tours that sell out in minutes.',
    constraints: [
      'A venue has up to 50,000 seats.',
      'Demand can be ten times supply.',
      'Seats are held for ten minutes.',
      'An outside provider takes payments.',
    ],
    stages: {
      requirements: [
        {
          name: 'Scope',
          juniorQuestion: 'What must a buyer be able to do, and what must never happen?',
          seniorQuestion:
            'Where does ticketing need strong consistency, and where can it be relaxed?',
          expectedPoints: ['Browse, hold and pay', 'No double booking', 'Bursts of traffic'],
        },
        {
          name: 'Demand',
          juniorQuestion: 'What would you ask about how busy the site gets?',
          seniorQuestion: 'Estimate the load in the first minute, and define a fair sale.',
          expectedPoints: ['Peak users', 'Reads versus writes', 'Purchase limits'],
        },
      ],
      design: [
        {
          name: 'Booking flow',
          juniorQuestion: 'Take me through the system from choosing a seat to getting a ticket.',
          seniorQuestion: 'Outline the services, and say which owns the seat inventory.',
          expectedPoints: ['One source of truth', 'A temporary hold', 'Confirmation after payment'],
        },
        {
          name: 'Data model',
          juniorQuestion: 'Which tables would you need for bookings?',
          seniorQuestion: 'How would you model the life cycle of seats and orders?',
          expectedPoints: ['Events, seats and orders', 'Explicit states', 'Unique constraints'],
        },
      ],
      detail: [
        {
          name: 'Seat contention',
          juniorQuestion: 'Two people choose the same seat at once. What happens?',
          seniorQuestion: 'How do you reserve four adjacent seats under heavy contention?',
          expectedPoints: [
            'An atomic update',
            'Transactions or locks',
            'A clear response to the loser',
          ],
        },
        {
          name: 'Hold expiry',
          juniorQuestion: 'How do you release a seat that is never paid for?',
          seniorQuestion: 'Payment succeeds just as the hold expires. What happens?',
          expectedPoints: ['An expiry time', 'Checked state transitions', 'Late payment handling'],
        },
      ],
      scale: [
        {
          name: 'Sale opening',
          juniorQuestion: 'A hundred times the usual visitors arrive. What do you do?',
          seniorQuestion: 'Design admission control for half a million waiting buyers.',
          expectedPoints: ['A waiting room', 'Cached reads', 'Protecting the inventory store'],
        },
        {
          name: 'Seat map',
          juniorQuestion: 'How do you keep the seat map reasonably fresh?',
          seniorQuestion: 'How do you stop one huge sale from affecting other events?',
          expectedPoints: [
            'Short-lived caches',
            'Partitioning by event',
            'A final check at reservation',
          ],
        },
      ],
      failure: [
        {
          name: 'Payment failure',
          juniorQuestion: 'The payment request times out. What do you do?',
          seniorQuestion:
            'The buyer is charged but your service crashes. How is the order made right?',
          expectedPoints: [
            'Idempotency keys',
            'Provider status or webhooks',
            'Reconciliation and refunds',
          ],
        },
        {
          name: 'Database failure',
          juniorQuestion: 'The database fails during a sale. What should happen?',
          seniorQuestion: 'How do you fail over in mid-sale without selling a seat twice?',
          expectedPoints: ['Pausing sales', 'Durable replication', 'A single writer'],
        },
      ],
    },
  }),
];
