import { completeSetupStep } from "../core/businessScope.js";

export const setupStepHandlers = {
  /** An owner who works alone or has no logo would otherwise never be "All caught up". */
  skipSetupStep: (scope) => completeSetupStep(scope, scope.input.stepName),
};
