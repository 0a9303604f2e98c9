import { customerFileRoutes } from "../screens/signed-in/CustomerFiles/routes";
import { referralRoutes } from "../screens/signed-in/Referrals/routes";
import { accountRoutes } from "../screens/signed-in/Accounts/routes";
import { createBusinessRoutes } from "../screens/signed-in/CreateBusiness/routes";
import { customerRoutes } from "../screens/signed-in/Customers/routes";
import { homeRoutes } from "../screens/signed-in/Home/routes";
import { leadRoutes } from "../screens/signed-in/Leads/routes";
import { insightRoutes } from "../screens/signed-in/Insights/routes";
import { profileRoutes } from "../screens/signed-in/Profile/routes";
import { moreRoutes } from "../screens/signed-in/More/routes";
import { requestRoutes } from "../screens/signed-in/Requests/routes";
import { reviewRoutes } from "../screens/signed-in/Reviews/routes";
import { redemptionRoutes } from "../screens/signed-in/Redemptions/routes";
import { settingsRoutes } from "../screens/signed-in/Settings/routes";
import { subscriptionRoutes } from "../screens/signed-in/Subscription/routes";
import { signInRoutes } from "../screens/signed-out/SignIn/routes";
import { contentRoutes } from "../screens/signed-in/Content/routes";
import { personalRoutes } from "../screens/signed-in/Personal/routes";
import { deletionRoutes } from "../screens/signed-in/Deletion/routes";
import { groupRoutes } from "../screens/signed-in/Groups/routes";
import { teamRoutes } from "../screens/signed-in/Team/routes";

/**
 * Every screen, as `{ name, component, areas, help, isInitial?, tab?, getPrefetchQueries? }`.
 * `areas` lists the results of `getArea` in which the route exists.
 */
export const routes = [
  ...signInRoutes,
  ...accountRoutes,
  ...createBusinessRoutes,
  ...subscriptionRoutes,
  ...settingsRoutes,
  ...homeRoutes,
  ...moreRoutes,
  ...customerRoutes,
  ...customerFileRoutes,
  ...redemptionRoutes,
  ...leadRoutes,
  ...referralRoutes,
  ...requestRoutes,
  ...reviewRoutes,
  ...contentRoutes,
  ...personalRoutes,
  ...profileRoutes,
  ...insightRoutes,
  ...teamRoutes,
  ...groupRoutes,
  ...deletionRoutes,
];
