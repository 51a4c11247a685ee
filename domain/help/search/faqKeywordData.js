// A pattern lists concepts of synonymData.js. A space means "and" and "|" means "or", in any order.
//
// A matching pattern raises the FAQ's score: a `possible` one least, and a `decisive` one enough to
// beat a service that the question names in passing:
// "rechazaron mi reporte de agua" is about the rejection.
export const FAQ_KEYWORDS = {
  create_report: {
    likely: [
      'report create|steps|new|send|attach|put how|where|want|must|which',
      'report steps|new',
    ],
    possible: ['report', 'reportThat', 'failure notify|want|create|steps'],
  },
  report_status: {
    decisive: ['progress report|ownReports|failure', 'status report view|know|check|say'],
    likely: [
      'numberPrefix quantity',
      'ownReports',
      'status report',
      'view|check|know report',
      'report attend|receive|arrive created|send|know',
    ],
    possible: ['progress|status|report|check', 'view|know|how respond|attend|check'],
  },
  status_meaning: {
    decisive: [
      'meaning|definition|explain openStatus',
      'meaning|explain status',
      'meaning resolved|send|withdraw|closed',
    ],
    likely: [
      'openStatus',
      'definition status|resolved|send|withdraw|closed',
      'meaning report',
      'status which|howMany',
      'colour meaning|explain|definition report|status|appear|relative',
    ],
    possible: ['status|report', 'meaning say|appear'],
  },
  response_time: {
    decisive: [
      'delay|dayCount report|respond|attend|repair|crew|visit|check',
      'when respond|attend|crew',
      'wait respond|attend|howMuch',
      'delay|dayCount waterSupply|blackout|powerLine|failure',
    ],
    likely: [
      'when repair',
      'nobody|persists respond',
      'wait report',
      'period report nobody|respond',
      'period nobody attend',
    ],
    possible: [
      'delay|wait|respond',
      'when visit',
      'repair|attend period',
      'dayCount',
      'nobody attend',
    ],
  },
  report_number: {
    decisive: ['number report|progress', 'numberPrefix definition|meaning|number'],
    likely: ['numberPrefix', 'proof report|send', 'number lost'],
    possible: ['number|proof'],
  },
  edit_report: {
    decisive: [
      'edit|mistake report|send|description|category|address|location',
      'change report|send|created|category',
    ],
    likely: ['mistake created|choose|write|put', 'change description|address'],
    possible: ['edit|mistake|change|created', 'repair write'],
  },
  add_comment: {
    decisive: [
      'comment|note report|operator',
      'add report|send|where',
      'operator respond|write|say|message',
      'note|asked respond|comment',
    ],
    likely: [
      'comment add|put|can|write',
      'add information',
      'operator',
      'report message|write|respond',
    ],
    possible: ['comment|note|add|write', 'report information|data|say'],
  },
  withdraw_report: {
    decisive: [
      'withdraw|remove|duplicate report|ownReports',
      'noLonger report required|want',
      'withdraw openStatus',
      'restored report|withdraw|remove|noLonger|visit|crew',
      'withdraw|remove mistake|duplicate send|created',
    ],
    likely: [
      'withdraw|remove mistake|send|created|repair|duplicate',
      'noLonger required|visit|want',
      'restored',
      'closed report',
    ],
    possible: ['withdraw|remove|duplicate|noLonger', 'report repair|closed'],
  },
  rejected_report: {
    decisive: ['rejected report|ownReports|operator|water|light|gas|cylinder|internet|metro'],
    likely: ['rejected', 'accept report why'],
    possible: ['accept', 'report why'],
  },
  unresolved_report: {
    decisive: [
      'reopen',
      'resolved|closed persists|nobody|untrue|again|without|negation|marked',
      'repair|visit untrue|again',
      'marked persists|untrue|attend',
      'repair|visit persists say|crew',
    ],
    likely: [
      'repair persists|negation|broken|unfinished',
      'visit persists',
      'crew visit|persists',
      'say|appear attend nobody|persists',
    ],
    possible: ['resolved|closed|repair'],
  },
  report_description: {
    decisive: [
      'description|characters report|limit|length|write|put|required|howMany',
      'write limit|length|howMuch',
    ],
    likely: ['information put|must|want', 'explain failure', 'write report'],
    possible: ['description|characters|write|explain|information|length', 'report say|put'],
  },
  report_photos: {
    decisive: ['photo report|limit|howMany|required|fileSize|failure', 'video report|failure'],
    likely: ['photo attach|add|send|put|without|ifWithout', 'video attach'],
    possible: ['photo|attach', 'video send'],
  },
  report_location: {
    decisive: ['location|gps report|permission|address|manual|required', 'address manual'],
    likely: [
      'gps',
      'location negation|put|enable|broken|without|appear|mistake',
      'address put|write|report|appear|find|know|choose|must',
      'spot report|failure|put',
    ],
    possible: ['location|address|spot', 'where failure|put|crew', 'neighbourhood'],
  },
  offline_drafts: {
    decisive: [
      'draft report|ownReports|send|save|where',
      'offline report|app|send|save|can',
      'internet|signal|battery send|save|automatically|lost',
      'internet|signal|offline|data ifWithout',
      'internet|signal app without',
      'save|unfinished report later',
    ],
    likely: [
      'draft|offline',
      'internet|signal|battery report',
      'save|pending report|send',
      'report lost',
      'unfinished later|report',
    ],
    possible: ['internet|signal|save|pending|send|lost', 'report'],
  },
  report_categories: {
    decisive: ['category report|failure|choose|attend'],
    likely: [
      'socialNeed|streetProblem report|reportThat|category|failure|without',
      'category which|howMany',
      'report which service|option|failure',
    ],
    possible: [
      'category|socialNeed|streetProblem|service|option|report',
      'failure attend|accept|repair',
    ],
  },
  indigenous_profile: {
    decisive: ['indigenous profile|account|enable|disable|category|mistake|remove|change'],
    likely: ['indigenous report|option|app|service'],
    possible: ['indigenous', 'profile community'],
  },
  third_party_report: {
    decisive: [
      'thirdParty report|onBehalf|nationalId|data',
      'relative onBehalf',
      'someone onBehalf',
    ],
    likely: ['thirdParty', 'report relative|onBehalf', 'report someone can|want|how'],
    possible: ['onBehalf', 'relative negation|without|failure|can'],
  },
  collective_report: {
    decisive: [
      'collective report|people|community',
      'community|people onBehalf',
      'people single|howMany',
      'report leader',
    ],
    likely: ['report community|people|several', 'people quantity|limit|number|several|howMuch'],
    possible: ['collective|community', 'report all'],
  },
  privacy: {
    decisive: [
      'privacy|reprisal report|ownReports|personalData|data|address',
      'who|others view|permission|findOut',
      'personalData safe|share|view|who|others',
    ],
    likely: [
      'personalData',
      'safe address|location|nationalId|data|information',
      'people|someone|operator|community|neighbourhood|nobody view|know|findOut',
      'report safe|who',
    ],
    possible: ['privacy|reprisal|share|safe|data|nationalId', 'who know', 'report'],
  },
  notifications: {
    decisive: [
      'notification',
      'notify|message|findOut when respond|change|attend|repair|resolved|progress',
    ],
    likely: [
      'findOut',
      'notify when|change|app|enable|disable|receive|arrive',
      'message|write|call when',
      'message arrive|receive report|respond',
    ],
    possible: ['notify|message|disable', 'phone when'],
  },
  report_cost: {
    decisive: [
      'cost|charge|free|pay|money report|ownReports|crew',
      'exchange crew|repair',
      'charge|pay attend|repair',
    ],
    likely: ['free|charge service|app'],
    possible: ['cost|charge|free|pay|money|crew'],
  },
  emergency: {
    decisive: [
      'casualty|crime|rescuers',
      'emergency call|number|want|report|app|phone',
      'fire home',
    ],
    likely: ['emergency|danger', 'urgent report|call', 'police call|want'],
    possible: ['urgent|police|fire|theft|explosion'],
  },
  water: {
    likely: [
      'waterSupply|sewage',
      'water without|outage|arrive|failure|report|reportThat|mud|dirty|pressure|leak|smell|since|negation|service|broken',
    ],
    possible: ['water|leak'],
  },
  electricity: {
    likely: [
      'blackout|powerLine',
      'light|power without|outage|arrive|failure|report|reportThat|since|broken|service|again|cable',
      'cable fallen|neighbourhood',
    ],
    possible: ['light|power|cable'],
  },
  gas: {
    decisive: ['gas|cylinder leak|smell'],
    likely: [
      'cylinder',
      'gas without|outage|arrive|failure|report|reportThat|since|negation|service|visit|pressure',
    ],
    possible: ['gas'],
  },
  telecommunications: {
    likely: [
      'landline|internet|signal|carrier without|outage|failure|report|reportThat|since|broken|fallen|negation|theft',
      'phone|data broken|without|theft|outage neighbourhood|since|cable|service',
    ],
    possible: ['landline|internet|signal|carrier|cable', 'router negation|broken|without'],
  },
  metro: {
    decisive: ['metro|train negation|broken|lateness|dirty|stationEquipment|without|failure|wait'],
    likely: ['metro|train report|reportThat|delay|negation|smell|overflow|outage|closed'],
    possible: ['metro|train', 'stationEquipment city'],
  },
  natural_disaster: {
    decisive: [
      'flood|landslide',
      'river overflow',
      'fire vegetation|hill',
      'tree fallen',
      'earthquake|disaster report|home|cracks|broken',
    ],
    likely: [
      'mud rain|hill|neighbourhood',
      'rain home|fallen|broken|hill|river|report',
      'cracks home',
      'hill fallen',
      'river home|neighbourhood',
    ],
    possible: ['earthquake|disaster|rain|river|hill|tree|cracks|vegetation'],
  },
};
