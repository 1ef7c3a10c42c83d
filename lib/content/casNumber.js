const CAS_NUMBER_PATTERN = /^\d{2,7}-\d{2}-\d$/;

/** Tests the form of `casNumber` and its check digit. */
export function isValidCasNumber(casNumber) {
  if (!CAS_NUMBER_PATTERN.test(casNumber)) return false;
  const [checkDigit, ...digits] = casNumber.replace(/-/g, '').split('').reverse().map(Number);
  const weightedSum = digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0);
  return weightedSum % 10 === checkDigit;
}
