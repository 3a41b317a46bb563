type AlertId = string;
type AnnouncementId = string;
type BookingId = string;
type MailId = string;
type NoticeId = string;
/** An address, and after a space any path that its link leads on to. */
type SealedAddress = string;
type TripId = string;
type UserId = string;

/** Each kind of deadline, and its payload. The names are stored, so renaming one takes a migration. */
export interface DeadlinePayloads {
  'announce-trip': AnnouncementId;
  complete_trip: TripId;
  depart_trip: TripId;
  'end-alert': AlertId;
  end_thread: BookingId;
  finish_deletion: UserId;
  finish_suspension: UserId;
  /** Separated by commas. */
  invite_ratings: BookingId;
  mail_held_alerts: UserId;
  mail_unread: `${BookingId} ${UserId}`;
  prune_notices: 'all';
  push_notice: NoticeId;
  remind_trip: TripId;
  retry_payouts: UserId;
  send_bulk_mail: MailId;
  send_mail: MailId;
  send_reset_link: SealedAddress;
  settle_booking: BookingId;
  sign_photos: 'all';
  tidy_accounts: 'all';
}

export type DeadlineKind = keyof DeadlinePayloads;
