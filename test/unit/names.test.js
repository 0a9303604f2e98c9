import { ERASED_CUSTOMER_NAME } from "sentby-functions/contracts/customers.js";
import { getFirstName, getInitials, getPublicName } from "sentby-functions/contracts/names.js";

test.each([
  ["Maria Okafor", "Maria"],
  ["Dr. Priya Nair", "Priya"],
  ["Dr.Priya Nair", "Priya"],
  ["PROF DR Priya Nair", "Priya"],
  ["Mrs Okafor", "Mrs Okafor"],
  ["Dr. Nair, DDS", "Dr. Nair"],
  ["Mr. and Mrs. Okafor", "Mr. and Mrs. Okafor"],
  ["Mr & Mrs Sam Okafor", "Sam"],
  ["Okafor, Maria", "Maria"],
  ["Nair, Dr. Priya", "Priya"],
  ["Sam, Jr.", "Sam"],
  ["Drew Missal", "Drew"],
  ["Missy Revell", "Missy"],
  ["Miss", "Miss"],
  ["", ""],
])("greets %j as %j", (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});

test("does not shorten the name of an erased customer to a first name", () => {
  expect(getFirstName(ERASED_CUSTOMER_NAME)).toBe(ERASED_CUSTOMER_NAME);
});

test.each([
  ["Maria Okafor", "Maria O."],
  ["Maria de la Cruz", "Maria C."],
  ["Cher", "Cher"],
  ["Seán (O’Neil)", "Seán O."],
  ["Dr. Priya Nair", "Priya N."],
  ["Mrs Okafor", "Mrs O."],
  ["Mr. and Mrs. Okafor", "Mr. and Mrs. O."],
  ["Sam Carter Jr.", "Sam C."],
  ["Sam Carter III, Ph.D.", "Sam C."],
  ["Okafor, Maria", "Maria O."],
  ["Linh Do", "Linh D."],
])("shows %j publicly as %j", (name, expectedName) => {
  expect(getPublicName(name)).toBe(expectedName);
});

test.each([
  ["Dr. Priya Nair", "PN"],
  ["Mrs Okafor", "MO"],
  ["Cedar Plumbing, LLC", "CP"],
])("abbreviates %j as %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
