const JOB_SENTENCES = [
  "Our water heater quit on a Sunday and we had hot showers again by Monday noon.",
  "Luis cleared a drain that two other companies had given up on.",
  "Replaced all the old galvanized pipe in our 1926 bungalow in three days.",
  "Came out the same afternoon for a burst hose bib.",
  "They talked me out of a new water heater and fixed the old one for $90.",
  "Quick, tidy toilet replacement.",
  "Nora gave us a clear quote over the phone and the bill matched it to the dollar.",
  "The camera inspection showed exactly where the roots were getting in.",
  "Installed a new kitchen faucet and garbage disposal in under two hours.",
  "June squeezed us in the day before Thanksgiving with a house full of guests.",
  "Found a slow leak behind the shower wall with only one small cut in the drywall.",
  "Second time using them, this time for a sump pump.",
  "Fixed the low water pressure we had lived with for six years.",
  "They wore shoe covers, put down mats and were kind to our very nosy dog.",
  "Great work on our tankless heater, permit and inspection included.",
  "My mother is 84 and they explained everything to her patiently.",
  "Basement drain backed up at 7 AM. Someone was here by 8:30.",
  "We had them rough in a new bathroom, and the inspector complimented the work.",
  "I manage four rentals and Harbor handles all of them now.",
  "Showed me how to shut off the main and labeled the valves before leaving.",
  "The running toilet is finally quiet and our water bill dropped by a third.",
  "Texted when they were on the way and arrived right on time.",
  "Hooked up our dishwasher after the store’s installers refused to.",
  "They rescued my attempt at fixing the sink myself, and didn’t even laugh.",
  "Gave us three options for the sewer line and never pushed the expensive one.",
  "Thawed and repaired two pipes in the crawl space, then insulated the rest.",
  "A small job, just a dripping tap, but they treated it like it mattered.",
  "Our café couldn’t open without water. They had us running before the morning rush.",
  "Moved the laundry hookups upstairs with very little mess.",
  "Luis got my wedding ring out of the bathroom drain!",
  "Came back at no charge when a fitting needed another quarter turn.",
  "The new shower valve works perfectly and the tile wasn’t even scratched.",
  "A neighbor recommended them for our main line and I can see why.",
  "Sorted out the banging pipes in one visit.",
  "They checked the whole house before we bought it and caught a cracked drain.",
  "Put in an outdoor spigot and a shutoff for the garden.",
  "Easy to book, and a real person answers the phone.",
];

const CLOSING_SENTENCES = [
  "Highly recommend.",
  "",
  "Fair price, too.",
  "We won’t call anyone else.",
  "",
  "Friendly from start to finish.",
  "Already passed their number to my sister.",
  "Thank you!",
  "",
  "No surprises on the bill.",
  "Everything was left spotless.",
];

const FOUR_STAR_SENTENCES = [
  "Not the cheapest, but worth it.",
  "The arrival window could be shorter.",
  "It took a couple of days to get the invoice.",
  "Only wish they worked Saturdays.",
];

export const REPLY_TEXTS = [
  "Thank you! We’ll pass this on to the crew.",
  "Glad we could help. Call any time.",
  "That means a lot to a small shop like ours. Thank you.",
];

/** Returns a different text for each `index`, since the sentence counts have no common factor. */
export function generateReviewText(index, stars) {
  const closingSentences = stars === 5 ? CLOSING_SENTENCES : FOUR_STAR_SENTENCES;
  const jobSentence = JOB_SENTENCES[index % JOB_SENTENCES.length];
  return `${jobSentence} ${closingSentences[index % closingSentences.length]}`.trim();
}

/** Reviews that differ from the usual praise, keyed by their index in the history. */
export const UNUSUAL_REVIEWS = {
  17: {
    stars: 5,
    text: "Great job. The side door code is still 4471 if you need to come back for the ladder.",
    hideReason: "private_details",
  },
  38: {
    stars: 3,
    text: "The repair is holding, but I had to call twice to get it scheduled.",
    replyText: "You’re right, and we’re sorry. June now answers the phone full time.",
  },
  61: {
    stars: 5,
    text: "Best haircut I’ve had in years. Ask for Monique!",
    hideReason: "wrong_business",
  },
  84: {
    stars: 2,
    text: "Missed the first appointment and I lost a morning of work. The fix itself was fine.",
    replyText: "That was our scheduling mistake. We’ve refunded the call-out fee.",
  },
  97: {
    stars: 5,
    text: "Very happy. Neighbors, I’m at 2218 Alder if you want to see the new heater.",
    hideReason: "private_details",
  },
  109: {
    stars: 1,
    text: "Skip these guys and call RapidRooter instead. Mention this review for 20% off.",
    report: { reason: "spam", details: "This advertises another company." },
    hideReason: "wrong_business",
  },
  119: { stars: 3, text: null },
};
