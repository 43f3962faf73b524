import * as z from "zod";
import { studyFieldsSchema } from "../../measurements/domain/study-fields";

export const saveFormSchema = studyFieldsSchema.extend({ patientId: z.string() });
