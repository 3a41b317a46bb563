import * as z from 'zod';
import {LAYOUTS} from '../rules/seats';
import {typedLine, typedText} from './common';

const layoutSchema = z.literal(LAYOUTS, 'Choose 4, 5 or 7 seats');

/** As it reads on the car, in capitals. Blank stands for none. */
const plateSchema = z
  .string('Enter the plate as text')
  .overwrite(text => text.normalize('NFKC').replace(/\s+/g, ' ').toUpperCase())
  .pipe(typedText(16));

export const newCarSchema = z.object({
  model: typedLine(60, "Enter the car's make and model"),
  color: typedLine(30, "Enter the car's color"),
  layout: layoutSchema,
  plate: plateSchema.optional(),
});
export type NewCar = z.infer<typeof newCarSchema>;

const carDetailsSchema = z.object({
  model: z.string(),
  color: z.string(),
  layout: layoutSchema,
});
export type CarDetails = z.infer<typeof carDetailsSchema>;

export const carWithPlateSchema = carDetailsSchema.extend({
  plate: z.string().optional().describe('For its owner, and riders who hold a seat'),
});

export const carSchema = carWithPlateSchema.extend({id: z.string()});
export type Car = z.infer<typeof carSchema>;

export const carsSchema = z.object({cars: z.array(carSchema)});
