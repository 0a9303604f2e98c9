import ContentDetailScreen from "./ContentDetailScreen";
import Drafts from "./Drafts";
import Posts from "./index";
import Publish from "./Publish";
import { getContentQuery } from "./queries";

export const contentRoutes = [
  {
    name: "Posts",
    component: Posts,
    areas: ["business"],
    tab: {
      label: "Posts",
      icon: "megaphone-outline",
      getBadgeCount: (summary, account) =>
        account.hasPermission("publish") ? summary.heldContentCount : 0,
    },
    getPrefetchQueries: ({ businessId }) =>
      ["scheduled", "live"].map((status) => getContentQuery(businessId, status)),
    help: {
      title: "Deals, posts, tips and events",
      steps: [
        "Tap New post to write one. Live items are on your public page.",
        "A scheduled item goes live by itself. Publish now releases it early.",
        "Deals and events move to Ended when their end date passes.",
        "If your subscription isn’t active when an item is due, it’s put on hold until you publish it.",
      ],
    },
  },
  {
    name: "Drafts",
    component: Drafts,
    areas: ["business"],
    help: {
      title: "Drafts",
      steps: [
        "Only your team can see a draft.",
        "Tap Edit to finish or schedule it, or Publish now to put it on your page as it is.",
      ],
    },
  },
  {
    name: "ContentDetail",
    component: ContentDetailScreen,
    areas: ["business"],
    help: {
      title: "Managing a post",
      steps: [
        "The preview shows it the way customers see it on your page.",
        "Editing a live item doesn’t notify your followers again.",
        "To bring back an ended item, edit it and choose a later end date.",
        "Deleting a deal keeps its past redemptions.",
      ],
    },
  },
  {
    name: "Publish",
    component: Publish,
    areas: ["business"],
    help: {
      title: "Publishing",
      steps: [
        "Choose a type and write a title. Everything else is optional.",
        "An end date without a time lasts through that day, in your business’s time zone.",
        "Turn on Schedule for later to choose when it goes live.",
        "Check the preview, then publish. Followers are told once, if their own settings allow it.",
      ],
    },
  },
];
