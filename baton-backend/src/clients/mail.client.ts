export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}
