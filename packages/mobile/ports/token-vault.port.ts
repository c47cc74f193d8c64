/** Where the refresh token is kept between starts. */
export interface TokenVaultPort {
  read(): Promise<string | undefined>;
  write(token: string | undefined): Promise<void>;
}
