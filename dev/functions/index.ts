import { createFunctions } from '../../functions/src/createFunctions';
import { control } from './control';
import { devPrinter } from './printer';
import { readingFaults } from './requestFaults';
import { devServerServices } from './services';

const functions = createFunctions(devServerServices);

module.exports = {
  ...functions,
  api: readingFaults(functions.api),
  reading: readingFaults(functions.reading),
  documents: readingFaults(functions.documents),
  control,
  devPrinter,
};
