export default `
-- The transition that gave a booking its status. Of older bookings, only an operator's refund matters.
alter table bookings add column status_action text;
update bookings set status_action = 'refund'
where status = 'cancelled_rider' and 'bookings/' || id in (
  select path from notices where title = 'Your fare was refunded'
  except select path from notices where title = 'Your booking is cancelled');
`;
