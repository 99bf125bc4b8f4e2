source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16', '>= 1.16.2'

# CocoaPods' dependencies load these, which recent Ruby versions no longer provide as default gems.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
