export { NameEditorScreen as default } from "@/features/account/NameEditorScreen";
