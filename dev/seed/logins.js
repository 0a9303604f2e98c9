export const demoUsers = {
  owner: {
    contact: "owner@sentby.test",
    displayName: "Nora Lindgren",
    description: "owner of Harbor Plumbing and Harbor Appliance Repair",
  },
  fieldPro: {
    contact: "luis@sentby.test",
    displayName: "Luis Torres",
    description: "pro at Harbor Plumbing: requests reviews and confirms deals",
  },
  officePro: {
    contact: "+15035550177",
    displayName: "June Park",
    description: "pro at Harbor Plumbing: also approves reviews and publishes",
  },
  newOwner: {
    contact: "new@sentby.test",
    displayName: "Amir Shah",
    description: "owner of Elm Street Dental, which has no data yet",
  },
};

export const testLogins = Object.values(demoUsers);
