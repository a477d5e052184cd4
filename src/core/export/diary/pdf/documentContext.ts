import type { PageLayout } from '../../../../ports/media';
import type { DateFormatter } from '../../../format/dateFormatter';
import type { Yielder } from '../../../time/createYielder';
import type { ZonedTime } from '../../../time/zonedTime';
import type { PersonalDetails } from '../personalDetails';
import type { DiaryImages } from './loadImages';
import type { PeriodFormatter } from './periodFormatter';

/** The inputs of the document besides its `Diary`. */
export interface DocumentContext {
  layout: PageLayout;
  formatter: DateFormatter;
  periodFormatter: PeriodFormatter;
  createdAt: ZonedTime;
  personalDetails: PersonalDetails;
  includesCoordinates: boolean;
  images: DiaryImages;
  yielder: Yielder;
}
