/** Ordinary words that start sentences. A capital letter on one of these does not mark a name. */
export const COMMON_WORDS = `
  a about above across after afterwards again against all almost along alongside already also
  although always among an and another any anyone anything around as at back because before behind
  beside besides between beyond both but by despite down each earlier either else even ever every
  everybody everyone everything few finally first for from further given he hello her here hi him his
  how however i if in inside instead into it its just last later less like many maybe me meanwhile more
  most much my neither never next no nobody none nor not nothing now of off often on once one only or
  other otherwise our out outside over overall per perhaps please plus prior rather second several she
  since so some someone something sometimes soon still such than thank that the their them then there
  therefore these they third this those though through throughout thus to today together too toward
  under unless unlike until up upon us very we well what whatever when whenever where whereas whether
  which while who why with within without yes yet you your
  am are aren be been can could couldn did didn do does doesn don had has have is isn let may might
  must shall should was wasn were weren will would wouldn
  became began broke brought built came caught chose cut dealt drew drove fell felt found gave got grew
  held kept knew laid led left lost made meant met oversaw overcame paid ran read rebuilt rewrote rose
  said sat saw sent set shot sold sought spent split spoke stood taught thought told took undertook
  understood upheld went won wrote written known driven chosen proven
  achieve act add address advise aim align analyse answer apply arrange ask assess assist audit balance
  become begin boost bring build call care carry chair change check choose clean close co coach collect
  combine communicate compare complete conduct consider contribute control coordinate create deal decide
  define deliver design develop direct draft drive earn edit enjoy ensure establish evaluate explain find
  fix focus follow gather get give greet grow guide handle help hire hold identify imagine improve
  increase introduce investigate join keep launch lead learn listen look maintain make manage measure
  meet mentor monitor move need negotiate offer open operate organise oversee own partner perform pick
  plan prepare present prioritise process produce provide put raise re record recruit reduce report
  represent research resolve respond review run save schedule secure seek sell send serve share ship
  show solve speak start state study supervise support take talk teach tell test think track train
  treat try turn update use want work write
  able accurate adept bold calm clear confident cross current daily deep detail eager early effective
  efficient end energetic enthusiastic excellent expert fast final fluent former fresh friendly full
  good great hands hard hardworking high honest ideal independent junior keen key large little long low
  main major modern new open part passionate patient poor positive practical quick ready real recent
  resilient responsible safe self senior short simple small solid sound steady strategic strong technical
  thorough top versatile warm
  administer advocate attend automate bilingual capture champion collaborate
  compile competent configure consistent counsel curious debug demonstrate deploy diligent dynamic
  educate engage entry facilitate familiar generate install liaise mid migrate multilingual optimise
  proficient promote publish redesign repair simplify specialise streamline translate troubleshoot
  accuracy analyst assistant budget business candidate case churn client code colleague company
  complaint cost customer data day deadline delay demand engineer error example failure feedback figure
  goal graduate growth guest idea impact issue job leader lesson life load manager member money month
  morale number nurse order outcome output people player point pressure problem product professional
  profit progress project question rate reason request result revenue risk role sale score service
  situation skill specialist speed staff stakeholder step student success system target task teacher
  team teamwork ticket time traffic trust undergraduate uptime usage user value visitor volunteer week
  year
`
  .trim()
  .split(/\s+/);

/** Endings of inflected and derived English words. Names of products and employers rarely have them. */
export const COMMON_SUFFIX_PATTERN =
  /\p{L}{2}(?:ed|ing|ly|[st]ions?|ments?|ive|ful|ous|ness|it(?:y|ies)|[ai]ble|[ae]nc[ey]|ship|ical)$/u;

/** Names that have a common suffix, and so would pass for ordinary words. */
export const SUFFIXED_NAMES = `Airtable Ansible Boeing Calendly Confluence Fidelity Notion Plotly
  Solidity Spring Unity`.split(/\s+/);
