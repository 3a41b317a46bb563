import * as z from 'zod';
import {LAYOUTS} from '../rules/seats';
import {typedLine} from './common';

export const layoutSchema = z.literal(LAYOUTS, 'Choose 4, 5 or 7 seats');

export const newCarSchema = z.object({
  model: typedLine(60, "Enter the car's make and model"),
  color: typedLine(30, "Enter the car's color"),
  layout: layoutSchema,
});
export type NewCar = z.infer<typeof newCarSchema>;

export const carDetailsSchema = z.object({
  model: z.string(),
  color: z.string(),
  layout: layoutSchema,
});
export type CarDetails = z.infer<typeof carDetailsSchema>;

export const carSchema = carDetailsSchema.extend({id: z.string()});
export type Car = z.infer<typeof carSchema>;

export const carsSchema = z.object({cars: z.array(carSchema)});
