# Raise `version` and `bundledAt` with each content release.
version: 1
bundledAt: '2027-01-07T00:00:00Z'
trackingStartDate: '2021-01-01'
