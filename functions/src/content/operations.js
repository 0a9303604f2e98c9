import { deleteContent } from "./deleteContent.js";
import {
  createContent,
  createContentDraft,
  publishContent,
  updateContent,
  updateContentDraft,
} from "./saveContent.js";

export const contentHandlers = {
  createContent,
  createContentDraft,
  updateContentDraft,
  publishContent,
  updateContent,
  deleteContent,
};
