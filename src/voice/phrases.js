export const PHRASES = {
  'en-US': { left: 'turn left', right: 'turn right', cancel: 'cancel signal', hazard: 'hazard' },
  'th-TH': { left: 'เลี้ยวซ้าย', right: 'เลี้ยวขวา', cancel: 'ยกเลิก', hazard: 'ไฟฉุกเฉิน' },
};
